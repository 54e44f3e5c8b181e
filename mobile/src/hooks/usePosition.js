import { useResumeEffect } from './useForeground';
import { useGetPositionQuery } from '../api/position';
import { useServices } from '../services/ServicesContext';

const INITIAL_READING = { status: 'locating', position: null };

/** The rounded `position` with its `status`. Only `requestPosition` prompts for the permission. */
export function usePosition() {
  const { location } = useServices();
  const { data: reading = INITIAL_READING, refetch } = useGetPositionQuery();

  // The user may have moved, or changed the permission in the system settings.
  useResumeEffect(refetch);

  async function requestPosition() {
    await location.requestPermission();
    return refetch().unwrap();
  }

  return { ...reading, requestPosition };
}
