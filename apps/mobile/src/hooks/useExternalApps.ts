import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useLocale } from './useLocale';

type ExternalActions = {
  openUrl: (url: string) => void;
  openSystemSettings: () => void;
  shareText: (text: string) => void;
  copyText: (text: string) => void;
};

/** The hand-overs to other apps, each of which reports its failure in a toast. */
export function useExternalApps(): ExternalActions {
  const { externalApps } = useServices();
  const showToast = useToast();
  const { t } = useLocale();
  const reportOpenFailure = (): void => showToast(t('common.openFailed'));
  return {
    openUrl: (url) => void externalApps.openUrl(url).catch(reportOpenFailure),
    openSystemSettings: () => void externalApps.openSystemSettings().catch(reportOpenFailure),
    shareText: (text) => void externalApps.shareText(text).catch(reportOpenFailure),
    copyText: (text) =>
      void externalApps.copyText(text).then(
        () => showToast(t('common.copied')),
        () => showToast(t('common.copyFailed')),
      ),
  };
}
