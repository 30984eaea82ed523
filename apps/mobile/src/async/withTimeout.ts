export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`no result within ${timeoutMs} ms`);
  }
}

/**
 * Rejects with a `TimeoutError` after `timeoutMs`, even if `promise` never settles. Rejects at once
 * when `signal` aborts.
 */
export async function withTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<Value> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let rejectAsAborted = (): void => {};
  const interruption = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    rejectAsAborted = () => reject(new Error('signal was aborted'));
  });
  if (signal?.aborted) rejectAsAborted();
  signal?.addEventListener('abort', rejectAsAborted);
  try {
    return await Promise.race([interruption, promise]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', rejectAsAborted);
  }
}
