import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { createSerialQueue } from "@/utils/serialQueue";

const TASK_NAME = "homerow.backgroundRefresh";
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope of the entry file, because the system runs the task without mounting React. */
export const defineBackgroundTask = (runTask) => {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  // Both calls check the registration before changing it, so an overlapping one would be skipped.
  const enqueueChange = createSerialQueue();
  return {
    setEnabled: (isEnabled) =>
      enqueueChange(() =>
        isEnabled
          ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
          : unregisterTaskAsync(TASK_NAME),
      ),
  };
};
