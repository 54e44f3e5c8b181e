import { createSlice, isFulfilled } from '@reduxjs/toolkit';

/** The mutations after which other people are likely to respond. */
export const PUSH_PROMPT_ENDPOINTS = [
  'createCheckin',
  'saveReview',
  'setFollow',
  'createRonda',
  'joinPublicRonda',
  'joinRondaByCode',
];

function isPromptTrigger(action) {
  return isFulfilled(action) && PUSH_PROMPT_ENDPOINTS.includes(action.meta.arg?.endpointName);
}

export const pushPromptSlice = createSlice({
  name: 'pushPrompt',
  initialState: { isTriggered: false },
  reducers: {},
  extraReducers: (builder) => builder.addMatcher(isPromptTrigger, () => ({ isTriggered: true })),
});
