import { AboutScreen } from './AboutScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportDataScreen } from './ExportDataScreen';
import { GuidelinesScreen, PrivacyScreen } from './PolicyScreens';

export const accountRoutes = [
  { name: 'ChangePassword', component: ChangePasswordScreen, isForm: true },
  { name: 'ExportData', component: ExportDataScreen, path: 'settings/export' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, isForm: true },
  { name: 'Guidelines', component: GuidelinesScreen, path: 'guidelines' },
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy' },
  { name: 'About', component: AboutScreen, path: 'about' },
];
