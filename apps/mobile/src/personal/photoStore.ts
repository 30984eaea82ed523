export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; fileName: string }
  | { status: 'cancelled' }
  | { status: 'denied'; canAskAgain: boolean };

/** Photos are addressed by file name, because iOS moves the app's container on an update. */
export interface PhotoStore {
  /** Asks for permission, lets the user pick, and stores the resized copy. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  getUri(fileName: string): string;
  /** Does nothing when `fileName` does not exist. */
  deletePhoto(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}
