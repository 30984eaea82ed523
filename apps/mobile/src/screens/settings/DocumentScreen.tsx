import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusTag } from '../../components/contacts/StatusTag';
import { UrgentStrip } from '../../components/contacts/UrgentStrip';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { FactCard, FactRow } from '../../components/ui/Facts';
import { Header } from '../../components/ui/Header';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { useServices } from '../../context/ServicesContext';
import { useDatasetMeta } from '../../hooks/directoryQueries';
import { useLocale } from '../../hooks/useLocale';
import { DOCUMENTS } from '../../legal/documents';
import type { DocumentSection } from '../../legal/types';
import type { ScreenProps } from '../../navigation/routes';
import { colors } from '../../theme';
import { DOCUMENT_ICONS } from './documentIcons';
import { DocumentSummary } from './DocumentSummary';

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const { language } = useLocale();
  const { documentId } = route.params;
  const { title, summary, sections } = DOCUMENTS[documentId][language];
  return (
    <Screen
      header={<Header title={title} />}
      footer={documentId === 'disclaimer' && <UrgentStrip />}
    >
      <ScrollContent hasOnlyText>
        <DocumentSummary icon={DOCUMENT_ICONS[documentId]} text={summary} />
        {documentId === 'about' && <Versions />}
        {sections.map((section) => (
          <SectionCard key={section.title} section={section} />
        ))}
      </ScrollContent>
    </Screen>
  );
}

function Versions(): ReactElement | null {
  const { t, formatNumber, formatDate } = useLocale();
  const { device } = useServices();
  const meta = useDatasetMeta();
  if (!meta) return null;
  return (
    <FactCard>
      <FactRow name={t('settings.appVersion')} value={device.appVersion} />
      <FactRow name={t('settings.datasetVersion')} value={formatNumber(meta.version)} />
      <FactRow name={t('settings.datasetDate')} value={formatDate(new Date(meta.publishedAt))} />
      <FactRow name={t('settings.contactCount')} value={formatNumber(meta.contactCount)} />
    </FactCard>
  );
}

function SectionCard({ section }: { section: DocumentSection }): ReactElement {
  return (
    <Card style={styles.section}>
      <AppText role="heading" variant="button">
        {section.title}
      </AppText>
      {section.paragraphs?.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {section.bullets?.map((bullet) => (
        <View key={bullet} style={styles.bullet}>
          <AppText aria-hidden color={colors.primary} style={styles.bulletMark}>
            •
          </AppText>
          <AppText>{bullet}</AppText>
        </View>
      ))}
      {section.statuses?.map(({ status, meaning }) => (
        <View key={status} style={styles.status}>
          <StatusTag status={status} />
          <AppText>{meaning}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, padding: 16 },
  bullet: { flexDirection: 'row', gap: 8 },
  bulletMark: { flexShrink: 0 },
  status: { alignItems: 'flex-start', gap: 4, marginTop: 4 },
});
