import { createSlice } from '@reduxjs/toolkit';

/** Badges that a response announced and that the user has not seen yet. */
export const earnedBadgesSlice = createSlice({
  name: 'earnedBadges',
  initialState: [],
  reducers: {
    badgesEarned: (badges, { payload }) => [...badges, ...payload],
    badgeShown: (badges) => badges.slice(1),
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      (action) => action.payload?.earnedBadges?.length > 0,
      (badges, { payload }) => [...badges, ...payload.earnedBadges],
    );
  },
});

export const { badgesEarned, badgeShown } = earnedBadgesSlice.actions;
