import { EditProfileScreen } from './EditProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'EditProfile', component: EditProfileScreen, isForm: true },
];
