import { Picker } from '@react-native-picker/picker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './render';

/** Selects `value` in the screen's only `PickerField`, which iOS first has to expand. */
export async function selectPickerValue(label, value) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}, `));
  await fireEventAsync(screen.UNSAFE_getByType(Picker), 'valueChange', value);
}
