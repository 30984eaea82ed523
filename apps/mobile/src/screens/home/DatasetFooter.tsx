import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { useSync } from '../../context/SyncContext';
import { useDatasetMeta } from '../../hooks/directoryQueries';
import { useLocale } from '../../hooks/useLocale';
import { colors, tones } from '../../theme';

export function DatasetFooter(): ReactElement {
  const { t, formatDate } = useLocale();
  const meta = useDatasetMeta();
  const { status } = useSync();
  return (
    <View style={styles.footer}>
      <AppText variant="captionStrong" color={colors.textSecondary} isCentered>
        {t('home.independent')}
      </AppText>
      {meta && (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {t('home.datasetVersion', {
            version: meta.version,
            date: formatDate(new Date(meta.publishedAt)),
          })}
        </AppText>
      )}
      {status === 'failed' && (
        <AppText variant="caption" color={tones.amber.foreground} isCentered>
          {t('update.failedMessage')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: 10 } });
