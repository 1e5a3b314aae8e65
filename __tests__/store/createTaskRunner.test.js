import {createTaskRunner} from '../../src/store/createTaskRunner';
import {createDeferred, flushPromises} from '../support/phone';

test('calls during a run share one later run', async () => {
  const runTask = createTaskRunner();
  const deferred = createDeferred();
  const task = jest.fn(() => deferred.promise);

  runTask('sync', task);
  await flushPromises();
  const laterRuns = [runTask('sync', task), runTask('sync', task)];
  await flushPromises();
  expect(task).toHaveBeenCalledTimes(1);

  deferred.resolve();
  await Promise.all(laterRuns);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run does not stop the next one', async () => {
  const runTask = createTaskRunner();

  await expect(
    runTask('sync', () => Promise.reject(new Error('first'))),
  ).rejects.toThrow('first');

  await expect(runTask('sync', () => 'second')).resolves.toBe('second');
});
