type Enqueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Each operation starts when the one before it has settled. */
export function createSerialQueue(): Enqueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  };
}
