import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { contentStyle, Screen } from '../../components/ui/Screen';
import { GroupLabel } from '../../components/ui/Section';
import { TextButton } from '../../components/ui/TextButton';
import type { Source, WithContactCount } from '../../directory/types';
import { useSources } from '../../hooks/directoryQueries';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useLocale } from '../../hooks/useLocale';
import { colors } from '../../theme';
import { DOCUMENT_ICONS } from './documentIcons';
import { DocumentSummary } from './DocumentSummary';

export function SourcesScreen(): ReactElement {
  const { t } = useLocale();
  const sources = useSources();
  const sections = [
    {
      title: t('source.officialIndexes'),
      data: sources?.filter((source) => source.isOfficialIndex) ?? [],
    },
    {
      title: t('source.otherSources'),
      data: sources?.filter((source) => !source.isOfficialIndex) ?? [],
    },
  ].filter(({ data }) => data.length > 0);
  return (
    <Screen header={<Header title={t('source.indexTitle')} />}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          sources && (
            <DocumentSummary
              icon={DOCUMENT_ICONS.sources}
              text={t('source.indexSummary', { total: sources.length })}
            />
          )
        }
        renderSectionHeader={({ section }) => <GroupLabel title={section.title} />}
        renderItem={({ item }) => <SourceCard source={item} />}
      />
    </Screen>
  );
}

function SourceCard({ source }: { source: WithContactCount<Source> }): ReactElement {
  const { t } = useLocale();
  const { openUrl } = useExternalApps();
  const { name, type, url, copyUrl, license, contactCount } = source;
  const links = [
    { title: t('source.open'), href: url },
    { title: t('source.openCopy'), href: copyUrl === url ? null : copyUrl },
  ].flatMap(({ title, href }) => (href ? { title, href } : []));
  return (
    <Card style={styles.card}>
      <AppText variant="rowTitle">{name}</AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {t(`source.types.${type}`)} · {t('common.contactCount', { count: contactCount })}
      </AppText>
      {license ? (
        <AppText variant="caption" color={colors.textSecondary}>
          {t('source.license', { license })}
        </AppText>
      ) : null}
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map(({ title, href }) => (
            <TextButton
              key={title}
              role="link"
              icon="open-in-new"
              title={title}
              label={`${title}: ${name}`}
              onPress={() => openUrl(href)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingVertical: 12 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginBottom: -10 },
});
