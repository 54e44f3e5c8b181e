import { Image } from 'expo-image';

import { endSession } from './sessionThunks';
import { createAppStore } from './store';
import { createFakeServices } from '../../test/fakeServices';

it('clears cached photos when the session ends', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

  await createAppStore(createFakeServices()).dispatch(endSession());

  expect(clearDiskCache).toHaveBeenCalled();
});
