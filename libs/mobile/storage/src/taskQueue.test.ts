import { createCoalescedTask, createTaskQueue } from './taskQueue';

describe('createCoalescedTask', () => {
  it('runs once for the calls that precede the run', async () => {
    const task = jest.fn(async () => undefined);
    const requestRun = createCoalescedTask(createTaskQueue(), task);

    await Promise.all([requestRun(), requestRun(), requestRun()]);

    expect(task).toHaveBeenCalledTimes(1);
  });

  it('runs again for a call during a run', async () => {
    const task = jest.fn(async () => undefined);
    const requestRun = createCoalescedTask(createTaskQueue(), task);
    let secondRun: Promise<void> | undefined;
    task.mockImplementationOnce(async () => {
      secondRun = requestRun();
    });

    await requestRun();
    await secondRun;

    expect(task).toHaveBeenCalledTimes(2);
  });
});
