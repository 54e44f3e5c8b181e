import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

import { draftDeleted, draftSaved } from '../state/draftsSlice';

/**
 * Saves a react-hook-form's values under `key` while the form is open. Closing the form deletes
 * them, so a draft is restored only after the app was terminated. `overrides` replace the
 * restored values.
 */
export function useDraft({ reset, subscribe }, key, overrides) {
  const store = useStore();
  const restoreValues = useEffectEvent((savedValues) =>
    reset({ ...savedValues, ...overrides }, { keepDefaultValues: true }),
  );

  useEffect(() => {
    if (!key) return;
    const savedValues = store.getState().drafts.valuesByKey[key];
    if (savedValues) restoreValues(savedValues);

    const unsubscribe = subscribe({
      formState: { values: true },
      // react-hook-form mutates `values`, and Redux freezes what it stores.
      callback: ({ values }) =>
        store.dispatch(draftSaved({ key, values: structuredClone(values) })),
    });
    return () => {
      unsubscribe();
      store.dispatch(draftDeleted(key));
    };
  }, [key, store, subscribe]);
}
