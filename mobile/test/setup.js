import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { AccessibilityInfo } from 'react-native';

import { NOW } from './factories';
import { mockApi } from './mockApi';

configure({ asyncUtilTimeout: 3000 });

let consoleMessages;

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  mockApi.reset();
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);

  // A test that expects a message replaces this implementation and asserts on it.
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});

afterEach(() => {
  jest.clearAllTimers();
  expect(consoleMessages).toEqual([]);
});
