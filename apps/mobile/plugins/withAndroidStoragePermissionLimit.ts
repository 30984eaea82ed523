import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** expo-image-picker's camera requires this permission up to Android 9, and nothing does later. */
const withAndroidStoragePermissionLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const attributes = {
      'android:name': PERMISSION,
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    };
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== PERMISSION,
    );
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return mod;
  });

export default withAndroidStoragePermissionLimit;
