import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';

import { createSerialQueue } from '../async/serialQueue';
import { LaunchView } from '../components/LaunchView';
import { createI18n } from '../i18n/createI18n';
import { chooseLanguage } from '../i18n/languages';
import { DEFAULT_SETTINGS, loadSettings, saveSettings, type Settings } from '../settings/settings';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

const LOAD_TIMEOUT_MS = 1500;

type SettingsValue = { settings: Settings; updateSettings: (changes: Partial<Settings>) => void };

const SettingsContext = createContext<SettingsValue | null>(null);

/** Provides the settings and the translations for their language. */
export function SettingsProvider({ children }: PropsWithChildren): ReactElement {
  const { settingsStore, device } = useServices();
  const showToast = useToast();
  const [storedSettings, setStoredSettings] = useState<Settings | null>(null);
  const [changedSettings, setChangedSettings] = useState<Partial<Settings>>({});
  const [enqueue] = useState(createSerialQueue);
  const settings = storedSettings && { ...storedSettings, ...changedSettings };

  // A slow or unreadable store must not keep anyone from the emergency numbers.
  useEffect(() => {
    const timer = setTimeout(() => setStoredSettings(DEFAULT_SETTINGS), LOAD_TIMEOUT_MS);
    void loadSettings(settingsStore)
      .catch(() => DEFAULT_SETTINGS)
      .then((loadedSettings) => {
        clearTimeout(timer);
        setStoredSettings(loadedSettings);
      });
    return () => clearTimeout(timer);
  }, [settingsStore]);

  const language = settings?.language ?? chooseLanguage(device.getLanguageCodes());
  const i18n = useMemo(() => createI18n(language), [language]);

  function updateSettings(changes: Partial<Settings>): void {
    setChangedSettings((previous) => ({ ...previous, ...changes }));
    enqueue(() => saveSettings(settingsStore, changes)).catch(() =>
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
