import { baseApi } from './baseApi';

export const {
  useSignUpMutation,
  useLogInMutation,
  useLogOutMutation,
  useRequestResetCodeMutation,
  useResetPasswordMutation,
  useChangePasswordMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation({
      /** @param {import('./schema').SignupRequest} data */
      query: (data) => ({ method: 'POST', url: '/auth/signup', data, isAnonymous: true }),
    }),
    logIn: build.mutation({
      /** @param {import('./schema').LoginRequest} data */
      query: (data) => ({ method: 'POST', url: '/auth/login', data, isAnonymous: true }),
    }),
    logOut: build.mutation({
      query: () => ({ method: 'POST', url: '/auth/logout' }),
    }),
    requestResetCode: build.mutation({
      /** @param {import('./schema').ResetCodeRequest} data */
      query: (data) => ({ method: 'POST', url: '/auth/reset-codes', data, isAnonymous: true }),
    }),
    resetPassword: build.mutation({
      /** @param {import('./schema').PasswordResetRequest} data */
      query: (data) => ({ method: 'POST', url: '/auth/password-reset', data, isAnonymous: true }),
    }),
    changePassword: build.mutation({
      /** @param {import('./schema').PasswordChangeRequest} data */
      query: (data) => ({ method: 'PUT', url: '/me/password', data }),
    }),
  }),
});
