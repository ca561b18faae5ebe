import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { expoBackgroundTask } from './expoBackgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function defineHandler(handler: () => Promise<void>): { name: string; run: () => unknown } {
  expoBackgroundTask.define(handler);
  const [name, run] = (defineTask as jest.Mock).mock.lastCall;
  return { name, run };
}

it('reports success when the handler resolves', async () => {
  const task = defineHandler(async () => undefined);

  expect(await task.run()).toBe(BackgroundTaskResult.Success);
});

it('reports failure when the handler rejects', async () => {
  const task = defineHandler(() => Promise.reject(new Error('offline')));

  expect(await task.run()).toBe(BackgroundTaskResult.Failed);
});

it('schedules the task that it defined', async () => {
  const task = defineHandler(async () => undefined);

  await expoBackgroundTask.schedule();

  expect(registerTaskAsync).toHaveBeenCalledWith(task.name, { minimumInterval: 15 });
});
