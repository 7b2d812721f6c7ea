import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundAccess } from '@lib/sync/selfCheck';
import { monitor } from './monitor';

const TASK = 'hazard-check';
const INTERVAL_MINUTES = 30;

defineTask(TASK, () =>
  monitor.checkInBackground().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

/** Starts or stops the periodic check. Only a simulator or Expo Go reports a restriction: a phone never does. */
export async function scheduleBackgroundChecks(wanted: boolean): Promise<BackgroundAccess> {
  try {
    await (wanted ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK));
    return (await getStatusAsync()) === BackgroundTaskStatus.Available ? 'allowed' : 'blocked';
  } catch {
    return 'blocked';
  }
}
