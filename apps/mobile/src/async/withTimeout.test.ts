import { TimeoutError, withTimeout } from './withTimeout';

const PENDING_PROMISE = new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves to the value of a promise that settles in time', async () => {
  expect(await withTimeout(Promise.resolve('value'), 100)).toBe('value');
});

test('passes on the rejection of the promise', async () => {
  await expect(withTimeout(Promise.reject(new Error('refused')), 100)).rejects.toThrow('refused');
});

test('rejects with a TimeoutError when the promise stays pending', async () => {
  const result = withTimeout(PENDING_PROMISE, 100);

  jest.advanceTimersByTime(100);

  await expect(result).rejects.toThrow(TimeoutError);
});

test('rejects when the signal aborts', async () => {
  const controller = new AbortController();
  const result = withTimeout(PENDING_PROMISE, 100, controller.signal);

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
});

test('rejects when the signal has already aborted', async () => {
  await expect(withTimeout(PENDING_PROMISE, 100, AbortSignal.abort())).rejects.toThrow('aborted');
});

test('leaves no timer running', async () => {
  await withTimeout(Promise.resolve(), 100);

  expect(jest.getTimerCount()).toBe(0);
});
