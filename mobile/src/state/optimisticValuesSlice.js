import { createSlice } from '@reduxjs/toolkit';

/** Values that the user has chosen and the server has not confirmed yet, by key. */
export const optimisticValuesSlice = createSlice({
  name: 'optimisticValues',
  initialState: {},
  reducers: {
    valueChosen(state, { payload: { key, value } }) {
      state[key] = value;
    },
    valueSettled(state, { payload: key }) {
      delete state[key];
    },
  },
  selectors: {
    selectOptimisticValue: (state, key) => state[key],
  },
});

const { valueChosen, valueSettled } = optimisticValuesSlice.actions;
export const { selectOptimisticValue } = optimisticValuesSlice.selectors;

/**
 * A thunk that keeps one request per key in flight, so that rapid taps cannot reach the server out
 * of order. The call that started sending also sends the newest value, and resolves to its result.
 */
export function saveOptimisticValue(key, value, sendValue) {
  return async (dispatch, getState) => {
    const getNewestValue = () => selectOptimisticValue(getState(), key);
    const isSending = getNewestValue() !== undefined;
    dispatch(valueChosen({ key, value }));
    if (isSending) return {};

    let sentValue;
    let result;
    // Sign-out clears the value, which also ends the loop.
    while (getNewestValue() !== undefined && getNewestValue() !== sentValue) {
      sentValue = getNewestValue();
      result = await sendValue(sentValue);
    }
    dispatch(valueSettled(key));
    return result;
  };
}
