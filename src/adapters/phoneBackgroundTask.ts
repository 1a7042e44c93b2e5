import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from './backgroundTask';

const TASK_NAME = 'kinyard-sync';
/** The shortest interval that Android accepts. Both systems may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const phoneBackgroundTask: BackgroundTask = {
  define(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },

  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),

  unregister: () => unregisterTaskAsync(TASK_NAME),
};
