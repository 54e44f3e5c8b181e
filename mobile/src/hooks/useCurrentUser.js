import { useSelector } from 'react-redux';

import { selectCurrentUser } from '../state/authSlice';

/**
 * Null for a guest. A session can expire under any open screen, so every screen must accept null.
 * @returns {import('../api/schema').AccountResponse | null}
 */
export function useCurrentUser() {
  return useSelector(selectCurrentUser);
}
