import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '@/services/backgroundTask';

const TASK_NAME = 'basta.periodic';
/** The shortest interval that Android's WorkManager accepts. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const expoBackgroundTask: BackgroundTask = {
  define(handler) {
    defineTask(TASK_NAME, () =>
      handler().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  schedule: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
