import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';

import { draftDeleted, draftSaved } from '../state/draftsSlice';

/**
 * Saves a react-hook-form's values under `key` after each change and each failed submission.
 * Closing the form or `isSaved` deletes them, so a draft is restored only after the app was
 * terminated. `overrides` replace the restored values.
 */
export function useDraft({ reset, subscribe }, key, { overrides, isSaved = false } = {}) {
  const store = useStore();
  const restoreValues = useEffectEvent((savedValues) =>
    reset({ ...savedValues, ...overrides }, { keepDefaultValues: true }),
  );

  useEffect(() => {
    if (!key) return;
    if (isSaved) {
      store.dispatch(draftDeleted(key));
      return;
    }
    const savedValues = store.getState().drafts.valuesByKey[key];
    if (savedValues) restoreValues(savedValues);

    const unsubscribe = subscribe({
      formState: { values: true, submitCount: true },
      // react-hook-form mutates `values`, and Redux freezes what it stores.
      callback: ({ values }) =>
        store.dispatch(draftSaved({ key, values: structuredClone(values) })),
    });
    return () => {
      unsubscribe();
      // Android unmounts every screen when it destroys the activity, as on a swipe from Recents.
      if (AppState.currentState !== 'background') store.dispatch(draftDeleted(key));
    };
  }, [isSaved, key, store, subscribe]);
}
