/** By notification type, in the order of the settings screen. */
export const NOTIFICATION_ICONS = {
  follow: 'person-add',
  reaction: 'heart',
  comment: 'chatbubble',
  ronda_checkin: 'people',
};
