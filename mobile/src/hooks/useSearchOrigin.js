import { useDispatch, useSelector } from 'react-redux';

import { usePosition } from './usePosition';
import { preferencesChanged } from '../state/preferencesSlice';

/**
 * Adds `origin` to `usePosition`: the position, or else the city that the user last searched for,
 * or else null. A city has a `name`.
 */
export function useSearchOrigin() {
  const dispatch = useDispatch();
  const reading = usePosition();
  const searchCity = useSelector((state) => state.preferences.searchCity);
  return {
    ...reading,
    origin: reading.status === 'locating' ? null : (reading.position ?? searchCity),
    saveSearchCity: ({ name, lat, lng }) =>
      dispatch(preferencesChanged({ searchCity: { name, lat, lng } })),
  };
}
