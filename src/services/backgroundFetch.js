import BackgroundFetch from 'react-native-background-fetch';

const OPTIONS = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  // Android only: also run after the app is closed or the phone restarts.
  enableHeadless: true,
  stopOnTerminate: false,
  startOnBoot: true,
};

/** Has the system call `runTask` in the background, at most every 15 minutes. */
export const registerBackgroundTask = runTask => {
  // The system runs an app less often if it leaves a task unfinished.
  const finishTask = taskId => BackgroundFetch.finish(taskId);
  const runAndFinishTask = taskId =>
    runTask().finally(() => finishTask(taskId));

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finishTask(taskId) : runAndFinishTask(taskId),
  );
  BackgroundFetch.configure(OPTIONS, runAndFinishTask, finishTask).catch(
    error =>
      // iOS rejects while the user has Background App Refresh turned off.
      console.warn(`Background fetch is unavailable: ${error.message}`),
  );
};
