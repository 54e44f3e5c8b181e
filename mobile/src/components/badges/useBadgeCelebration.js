import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { badgeShown } from '../../state/earnedBadgesSlice';
import { useIsSheetOpen, useSheet } from '../ui';
import { BadgeEarnedSheet } from './BadgeEarnedSheet';

function Celebration({ badge }) {
  const dispatch = useDispatch();
  useEffect(() => {
    notificationAsync(NotificationFeedbackType.Success);
    dispatch(badgeShown());
  }, [dispatch]);
  return <BadgeEarnedSheet badge={badge} />;
}

/** Shows each newly earned badge in turn, whenever no other sheet is open. */
export function useBadgeCelebration() {
  const badge = useSelector((state) => state.earnedBadges[0]);
  const isSheetOpen = useIsSheetOpen();
  const { openSheet } = useSheet();

  useEffect(() => {
    if (badge && !isSheetOpen) openSheet(<Celebration badge={badge} />);
  }, [badge, isSheetOpen, openSheet]);
}
