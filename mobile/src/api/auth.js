import { baseApi } from './baseApi';

export const { useSignUpMutation, useLogInMutation, useLogOutMutation } = baseApi.injectEndpoints({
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
  }),
});
