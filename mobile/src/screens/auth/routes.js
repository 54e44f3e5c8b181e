import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const authRoutes = [
  { name: 'SignIn', component: SignInScreen, isForm: true, isGuestOnly: true },
  { name: 'SignUp', component: SignUpScreen, isForm: true, isGuestOnly: true },
  { name: 'ForgotPassword', component: ForgotPasswordScreen, isForm: true, isGuestOnly: true },
  { name: 'ResetPassword', component: ResetPasswordScreen, isForm: true, isGuestOnly: true },
];
