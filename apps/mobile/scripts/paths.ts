import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '..');
export const REPOSITORY_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');
export const DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'data');
export const DIRECTORY_ASSET_PATH = path.join(APP_DIRECTORY, 'assets/directory.db');
