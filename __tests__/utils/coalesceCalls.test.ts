import { coalesceCalls } from '../../src/utils/coalesceCalls';

it('runs once more for any number of calls during a run', async () => {
  let laterCalls;
  const task = jest.fn().mockImplementationOnce(async () => {
    laterCalls = [runTask(), runTask()];
  });
  const runTask = coalesceCalls(task);

  await runTask();
  await Promise.all(laterCalls);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a rejection', async () => {
  const runTask = coalesceCalls(
    jest.fn().mockRejectedValueOnce(new Error('Offline')),
  );

  await expect(runTask()).rejects.toThrow('Offline');

  await expect(runTask()).resolves.toBeUndefined();
});
