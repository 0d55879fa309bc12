import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const NAME = 'refresh-reminders'
/** The least time between runs. The system decides the rest. */
const INTERVAL_MIN = 30

/** Call it as the code loads: the system may start the app for this alone, with no screen. */
export const defineBackgroundTask = (work: () => Promise<void>): void =>
  defineTask(NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  )

export const wantBackgroundRuns = (wanted: boolean): Promise<void> =>
  wanted ? registerTaskAsync(NAME, { minimumInterval: INTERVAL_MIN }) : unregisterTaskAsync(NAME)
