import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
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

export function setBackgroundPoll(on: boolean): Promise<void> {
  return on
    ? registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })
    : unregisterTaskAsync(TASK);
}
