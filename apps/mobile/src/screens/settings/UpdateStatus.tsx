import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { IconBadge } from '../../components/ui/IconBadge';
import { RowContent, rowStyles } from '../../components/ui/Row';
import { useSync } from '../../context/SyncContext';
import { useDatasetMeta } from '../../hooks/directoryQueries';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { formatTime } from '../../i18n/format';
import { spacing } from '../../theme';

const BADGES = {
  never: { icon: 'database-outline', tone: 'green' },
  checking: { icon: 'database-sync-outline', tone: 'green' },
  upToDate: { icon: 'database-check-outline', tone: 'green' },
  updated: { icon: 'database-check', tone: 'green' },
  failed: { icon: 'database-alert-outline', tone: 'amber' },
  offline: { icon: 'database-outline', tone: 'neutral' },
} as const;

export function UpdateStatus(): ReactElement {
  const { t, language, formatDate } = useLocale();
  const { status, lastSyncAt, checkForUpdates } = useSync();
  const meta = useDatasetMeta();
  const title = meta ? t(`update.status.${status}`, { version: meta.version }) : '';
  useAnnouncement(title);

  function describeLastSync(): string {
    if (!lastSyncAt) return t(status === 'never' ? 'update.neverChecked' : 'update.neverSucceeded');
    const date = new Date(lastSyncAt);
    const values = {
      day: isToday(date) ? t('update.today') : formatDate(date),
      time: formatTime(date, language),
    };
    return t(status === 'failed' ? 'update.lastSucceeded' : 'update.lastChecked', values);
  }

  return (
    <View>
      <View style={rowStyles.row}>
        <RowContent
          leading={<IconBadge {...BADGES[status]} size={40} />}
          title={title}
          subtitle={describeLastSync()}
        />
      </View>
      <View style={styles.actions}>
        {status === 'failed' && <Banner title={t('update.failedMessage')} />}
        {status === 'offline' && <Banner icon="wifi-off" title={t('update.offlineMessage')} />}
        <Button
          variant="tonal"
          icon="refresh"
          title={t('update.check')}
          isBusy={status === 'checking'}
          onPress={checkForUpdates}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.betweenCards, paddingHorizontal: 14, paddingBottom: 14 },
});
