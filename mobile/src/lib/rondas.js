export const RONDA_TOPICS = ['beginners', 'traditionalists', 'local', 'friends', 'other'];

export const VISIBILITY_ICONS = { invite: 'lock-closed-outline', public: 'earth-outline' };

/** Splits a code in two, which is easier to read out. The server ignores the space. */
export function formatInviteCode(code) {
  const middleIndex = code.length / 2;
  return `${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`;
}
