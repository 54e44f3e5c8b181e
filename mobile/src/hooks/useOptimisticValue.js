import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '../components/ui';
import { saveOptimisticValue, selectOptimisticValue } from '../state/optimisticValuesSlice';

/**
 * Returns `[value, setValue]`. A new value shows at once in every component with the same `key`.
 * If it cannot be saved, `savedValue` returns and a toast says why.
 *
 * @param {(value: unknown) => Promise<{error?: object}>} sendValue A mutation that updates the
 * cached `savedValue` before it resolves.
 */
export function useOptimisticValue(key, savedValue, sendValue) {
  const dispatch = useDispatch();
  const { showResult } = useToast();
  const optimisticValue = useSelector((state) => selectOptimisticValue(state, key));
  return [
    optimisticValue === undefined ? savedValue : optimisticValue,
    (value) => showResult(dispatch(saveOptimisticValue(key, value, sendValue))),
  ];
}
