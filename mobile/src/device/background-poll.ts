import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'poll-notices';

/** The least that either system allows. It runs the task when it sees fit, often much later. */
const EVERY_MINUTES = 15;

export function defineBackgroundPoll(poll: () => Promise<void>): void {
  defineTask(TASK, () =>
    poll().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export async function setBackgroundPoll(on: boolean): Promise<void> {
  // Where no task may run, as in Expo Go and on a simulator, either call raises a warning.
  if ((await getStatusAsync()) === BackgroundTaskStatus.Restricted) return;
  if (on) await registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
  else await unregisterTaskAsync(TASK);
}
