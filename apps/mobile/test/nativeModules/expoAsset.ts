/** expo-asset as in a release build, where the bundled directory is a local file. */
import { DIRECTORY_ASSET_PATH } from '../../scripts/paths';

export const Asset = {
  fromModule: () => ({
    downloadAsync: async () => ({ localUri: `file://${DIRECTORY_ASSET_PATH}` }),
  }),
};
