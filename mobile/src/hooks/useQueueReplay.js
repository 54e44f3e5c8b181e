import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useIsInForeground } from './useForeground';
import { useIsOnline } from './useIsOnline';
import { useToast } from '../components/ui';
import { replayQueue } from '../state/offlineQueue/queueReplay';
import { selectNextPendingPost } from '../state/offlineQueue/queueSlice';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;

/** Replays the offline queue while a user is signed in and the app is online in the foreground. */
export function useQueueReplay() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const token = useSelector((state) => state.auth.token);
  const hasPendingPost = useSelector((state) => Boolean(selectNextPendingPost(state)));
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const announceRefusal = useEffectEvent(() => showToast(t('offline.refusedToast'), 'error'));

  useEffect(() => {
    if (!hasPendingPost || !token || !isOnline || !isInForeground) return;
    let isCancelled = false;
    let timeoutId;

    async function replayWithBackoff(backoffMs) {
      const outcomes = await dispatch(replayQueue());
      if (outcomes.includes('refused')) announceRefusal();
      if (isCancelled) return;
      const delayMs = outcomes.includes('posted') ? INITIAL_BACKOFF_MS : backoffMs;
      timeoutId = setTimeout(replayWithBackoff, delayMs, Math.min(2 * delayMs, MAX_BACKOFF_MS));
    }

    replayWithBackoff(INITIAL_BACKOFF_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, [dispatch, hasPendingPost, isInForeground, isOnline, token]);
}
