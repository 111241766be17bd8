import { createWriteQueue } from './write-queue';

/** A queue whose writes stay in progress until the test settles them. */
function createControlledQueue() {
  const writes = [];
  const statuses = [];
  const queue = createWriteQueue(
    () => new Promise((resolve, reject) => writes.push({ resolve, reject })),
    (status) => statuses.push(status),
  );
  return { queue, writes, statuses };
}

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());

it('writes nothing without a change', async () => {
  const { queue, writes } = createControlledQueue();
  expect(await queue.flush()).toBe(true);
  expect(writes).toHaveLength(0);
});

it('counts the delay from the first change, so that continuous typing is written', async () => {
  const { queue, writes } = createControlledQueue();
  queue.requestWrite(400);
  await advanceTime(399);
  queue.requestWrite(400);
  expect(writes).toHaveLength(0);
  await advanceTime(1);
  expect(writes).toHaveLength(1);
});

it('starts a write only after the previous one has ended', async () => {
  const { queue, writes } = createControlledQueue();
  queue.requestWrite();
  await advanceTime();
  queue.requestWrite();
  await advanceTime();
  expect(writes).toHaveLength(1);
  writes[0].resolve();
  await advanceTime();
  expect(writes).toHaveLength(2);
});

it('reports a failure until a write succeeds', async () => {
  const { queue, writes, statuses } = createControlledQueue();
  queue.requestWrite();
  await advanceTime();
  writes[0].reject(new Error('No space'));
  await advanceTime();
  queue.requestWrite();
  await advanceTime();
  expect(statuses).toEqual(['saving', 'failed']);
  writes[1].resolve();
  await advanceTime();
  expect(statuses.at(-1)).toBe('saved');
});

it('does not write a discarded change', async () => {
  const { queue, writes } = createControlledQueue();
  queue.requestWrite(400);
  queue.discard();
  await advanceTime(400);
  expect(writes).toHaveLength(0);
});

it('ignores the failure of a write that was discarded while in progress', async () => {
  const { queue, writes, statuses } = createControlledQueue();
  queue.requestWrite();
  await advanceTime();
  queue.discard();
  writes[0].reject(new Error('No space'));
  await advanceTime();
  expect(statuses).toEqual(['saving', 'saved']);
});
