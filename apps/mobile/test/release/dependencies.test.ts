import { listNativePackages, listProductionPackages } from './productionPackages';

const FORBIDDEN_NAMES = {
  analytics:
    /analytics|amplitude|mixpanel|@segment|posthog|firebase|appsflyer|react-native-adjust|fbsdk|clarity|matomo|aptabase|expo-insights|expo-observe|app-metrics/,
  advertising: /admob|(^|[-/])ads($|-)|applovin|advertising|tracking-transparency/,
  'crash reporting': /sentry|bugsnag|crashlytics|datadog|newrelic|instabug|rollbar|appcenter/,
  'over-the-air update': /expo-updates|code-?push|hot-updater|eas-client/,
};

/** Read a package's manifest and its network use before adding it here. */
const ALLOWED_NATIVE_PACKAGES = [
  '@expo/dom-webview',
  '@expo/expo-modules-macros-plugin',
  '@expo/log-box',
  '@react-native-async-storage/async-storage',
  'expo',
  'expo-asset',
  'expo-clipboard',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-font',
  'expo-image',
  'expo-image-loader',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linear-gradient',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-modules-autolinking',
  'expo-modules-core',
  'expo-modules-jsi',
  'expo-network',
  'expo-splash-screen',
  'expo-sqlite',
  'expo-status-bar',
  'expo-system-ui',
  'react-native',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

test.each(Object.entries(FORBIDDEN_NAMES))('ships no %s package', (_category, pattern) => {
  const names = listProductionPackages().map(({ name }) => name);
  expect(names.filter((name) => pattern.test(name))).toEqual([]);
});

test('ships native code only from allowed packages', () => {
  const names = listNativePackages().map(({ name }) => name);
  expect(names.sort()).toEqual(ALLOWED_NATIVE_PACKAGES);
});
