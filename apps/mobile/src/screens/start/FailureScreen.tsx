import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { UrgentStrip } from '../../components/contacts/UrgentStrip';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../hooks/useLocale';
import { StorageError } from '../../storage/StorageError';

/** Shown when storage or rendering fails. Trying again reopens, and so repairs, the directory. */
export function FailureScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useLocale();
  const { device } = useServices();
  useEffect(() => device.hideSplashScreen(), [device]);
  const kind = error instanceof StorageError ? 'storage' : 'render';
  return (
    <Screen footer={<UrgentStrip />}>
      <ScrollContent>
        <EmptyState
          icon={kind === 'storage' ? 'database-alert-outline' : 'alert-circle-outline'}
          tone="amber"
          title={t(`failure.${kind}.title`)}
          message={t(`failure.${kind}.message`)}
        >
          <Button
            icon="refresh"
            title={t('common.tryAgain')}
            onPress={() => resetErrorBoundary()}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
