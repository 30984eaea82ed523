/** Tells the error screen that the device's storage failed, and not the app's own code. */
export class StorageError extends Error {
  constructor(operation: string, cause: unknown) {
    super(`${operation} failed`, { cause });
  }
}
