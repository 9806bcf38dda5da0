import { beforeEach, expect, jest, test } from '@jest/globals';
import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from '@/lib/device/background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

beforeEach(() => void jest.clearAllMocks());

test('the system is told how the work went', async () => {
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
  await backgroundTask.register(
    jest.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('offline')),
  );
  const [name, run] = defineTask.mock.calls[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 30 });
  expect([await run(), await run()]).toEqual([
    BackgroundTaskResult.Success,
    BackgroundTaskResult.Failed,
  ]);
});

test('nothing is registered where background work is restricted', async () => {
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);
  await backgroundTask.register(jest.fn());
  expect(registerTaskAsync).not.toHaveBeenCalled();
});
