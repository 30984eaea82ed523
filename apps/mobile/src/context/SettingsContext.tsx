import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';

import { withTimeout } from '../async/withTimeout';
import { LaunchView } from '../components/LaunchView';
import { createI18n } from '../i18n/createI18n';
import { chooseLanguage } from '../i18n/languages';
import { DEFAULT_SETTINGS, loadSettings, saveSettings, type Settings } from '../settings/settings';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

const LOAD_TIMEOUT_MS = 3000;

type SettingsValue = { settings: Settings; updateSettings: (changes: Partial<Settings>) => void };

const SettingsContext = createContext<SettingsValue | null>(null);

/** Provides the settings and the translations for their language. */
export function SettingsProvider({ children }: PropsWithChildren): ReactElement {
  const { settingsStore, device } = useServices();
  const showToast = useToast();
  const [settings, setSettings] = useState<Settings | null>(null);
  // Lets a callback from an earlier render build on the newest values.
  const latestSettings = useRef(DEFAULT_SETTINGS);

  useEffect(() => {
    // Unreadable settings must not keep anyone from the emergency numbers.
    void withTimeout(loadSettings(settingsStore), LOAD_TIMEOUT_MS)
      .catch(() => DEFAULT_SETTINGS)
      .then((loadedSettings) => {
        latestSettings.current = loadedSettings;
        setSettings(loadedSettings);
      });
  }, [settingsStore]);

  const language = settings?.language ?? chooseLanguage(device.getLanguageCodes());
  const i18n = useMemo(() => createI18n(language), [language]);

  function updateSettings(changes: Partial<Settings>): void {
    latestSettings.current = { ...latestSettings.current, ...changes };
    setSettings(latestSettings.current);
    saveSettings(settingsStore, latestSettings.current).catch(() =>
      showToast(i18n.t('settings.saveFailed')),
    );
  }

  if (!settings) return <LaunchView />;
  return (
    <SettingsContext value={{ settings, updateSettings }}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </SettingsContext>
  );
}

export function useSettings(): SettingsValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
