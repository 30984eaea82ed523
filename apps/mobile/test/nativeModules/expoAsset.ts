/** expo-asset as in a release build. Jest gives all assets one id, so each is `directory.db` here. */
import { DIRECTORY_ASSET_PATH } from '../../scripts/paths';

export class Asset {
  downloaded = false;
  localUri: string | null = null;

  static fromModule() {
    return new Asset();
  }

  async downloadAsync() {
    this.downloaded = true;
    this.localUri = `file://${DIRECTORY_ASSET_PATH}`;
    return this;
  }
}
