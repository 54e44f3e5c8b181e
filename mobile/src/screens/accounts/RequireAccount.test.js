import { act, screen } from '@testing-library/react-native';

import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportDataScreen } from './ExportDataScreen';
import { renderScreen } from '../../../test/render';
import { sessionExpired } from '../../state/authSlice';

it.each([ChangePasswordScreen, DeleteAccountScreen, ExportDataScreen])(
  '%p shows the guest state when the session expires',
  async (component) => {
    const { store } = await renderScreen(component);

    await act(async () => store.dispatch(sessionExpired()));

    expect(screen.getByText('Sign in to manage your account')).toBeOnTheScreen();
  },
);
