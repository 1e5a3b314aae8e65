import BackgroundFetch from 'react-native-background-fetch';
import {registerBackgroundTask} from '../../src/services/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const registerTask = runTask => {
  jest.clearAllMocks();
  registerBackgroundTask(runTask);
  const [options, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [onHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return {options, onEvent, onTimeout, onHeadlessEvent};
};

test('the task outlives the app and a restart of the phone', () => {
  expect(registerTask(jest.fn()).options).toMatchObject({
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
  });
});

test('a headless task is finished after it has run', async () => {
  const steps = [];
  const {onHeadlessEvent} = registerTask(async () => {
    await Promise.resolve();
    steps.push('run');
  });
  BackgroundFetch.finish.mockImplementationOnce(id =>
    steps.push(`finish ${id}`),
  );

  await onHeadlessEvent({taskId: 'fetch', timeout: false});

  expect(steps).toEqual(['run', 'finish fetch']);
});

test('a task that fails is finished too', async () => {
  const {onEvent} = registerTask(() => Promise.reject(new Error('disk full')));

  await expect(onEvent('fetch')).rejects.toThrow('disk full');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a timeout finishes the task without running it again', async () => {
  const runTask = jest.fn();
  const {onTimeout, onHeadlessEvent} = registerTask(runTask);

  onTimeout('first');
  await onHeadlessEvent({taskId: 'second', timeout: true});

  expect(BackgroundFetch.finish.mock.calls).toEqual([['first'], ['second']]);
  expect(runTask).not.toHaveBeenCalled();
});
