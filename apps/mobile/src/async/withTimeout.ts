export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`no result within ${timeoutMs} ms`);
  }
}

/** Rejects with a `TimeoutError` after `timeoutMs`, even if `promise` never settles. */
export async function withTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
