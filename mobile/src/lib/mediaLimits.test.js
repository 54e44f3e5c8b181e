import { findExceededLimit } from './mediaLimits';

it.each([
  ['photo', 10_485_760, 0, null],
  ['photo', 10_485_761, 0, 'photo_too_large'],
  ['video', 52_428_800, 30.5, null],
  ['video', 52_428_801, 10, 'video_too_large'],
  ['video', 1000, 30.6, 'video_too_long'],
])('for a %s of %d bytes and %d s returns %s', (type, byteCount, durationSeconds, expectedCode) => {
  expect(findExceededLimit({ type, byteCount, durationSeconds })).toBe(expectedCode);
});
