import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContactList } from '../../components/contacts/ContactList';
import { UrgentStrip } from '../../components/contacts/UrgentStrip';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { lacksNationalNumber } from '../../directory/emergencyNumbers';
import { widenFilterArea } from '../../directory/filters';
import type { ContactFilter } from '../../directory/types';
import type { ResolvedFilter } from '../../hooks/directoryQueries';
import { useContactSearch } from '../../hooks/useContactSearch';
import { useLocale } from '../../hooks/useLocale';
import { colors, spacing } from '../../theme';

type Props = {
  resolved: ResolvedFilter;
  title: string;
  areaName: string;
  breadcrumbs: ReactElement;
  onChangeFilter: (filter: ContactFilter) => void;
};

export function ContactLevel({
  resolved,
  title,
  areaName,
  breadcrumbs,
  onChangeFilter,
}: Props): ReactElement {
  const { t } = useLocale();
  const { filter } = resolved;
  const search = useContactSearch('', filter);
  const isEmpty = search?.totalCount === 0;
  return (
    <Screen
      header={<Header title={title} />}
      footer={search && lacksNationalNumber(search.contacts) && <UrgentStrip />}
    >
      <ContactList
        contacts={search?.contacts ?? []}
        scrollResetKey={JSON.stringify(filter)}
        onEndReached={search?.loadNextPage}
        header={
          <View style={styles.header}>
            {breadcrumbs}
            {search && (
              <AppText variant="caption" color={colors.textSecondary}>
                {areaName} · {t('common.contactCount', { count: search.totalCount })}
              </AppText>
            )}
          </View>
        }
        emptyView={
          isEmpty ? (
            <EmptyState
              icon="map-search-outline"
              title={t('search.noResults')}
              message={t('browse.emptyAdvice')}
            >
              <Button
                title={t('browse.widen')}
                onPress={() => onChangeFilter(widenFilterArea(filter))}
              />
            </EmptyState>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.betweenCards } });
