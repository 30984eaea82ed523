import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LocationStatus } from '../../components/location/LocationStatus';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Chip } from '../../components/ui/Chip';
import { TextButton } from '../../components/ui/TextButton';
import { getNarrowestEntity } from '../../directory/areas';
import type { ResolvedFilter } from '../../hooks/directoryQueries';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ContactSearch } from '../../hooks/useContactSearch';
import { useLocale } from '../../hooks/useLocale';
import type { Locator } from '../../hooks/useLocator';
import { colors, spacing } from '../../theme';

type Props = {
  search: ContactSearch | undefined;
  resolved: ResolvedFilter;
  locator: Locator;
  onClearFilters: () => void;
};

/** What stands above the results: their number, corrected words, and matches that filters hide. */
export function ResultSummary({ search, resolved, locator, onClearFilters }: Props): ReactElement {
  const { t, getName } = useLocale();
  const areaEntity = getNarrowestEntity(resolved);
  const countText =
    search &&
    t('search.countInArea', {
      count: search.totalCount,
      name: areaEntity ? getName(areaEntity) : t('area.nepal'),
    });
  const hasResults = search !== undefined && search.totalCount > 0;
  useAnnouncement(hasResults && search.text !== '' ? countText : undefined);

  function locate(): void {
    Keyboard.dismiss();
    locator.locate();
  }

  return (
    <View style={styles.summary}>
      <View style={styles.countRow}>
        <AppText variant="caption" color={colors.textSecondary}>
          {[resolved.category && getName(resolved.category), countText].filter(Boolean).join(' · ')}
        </AppText>
        <TextButton icon="crosshairs-gps" title={t('location.use')} onPress={locate} />
      </View>
      <LocationStatus locator={locator} />
      {hasResults && search.corrections.length > 0 && (
        <Banner
          tone="blue"
          icon="spellcheck"
          title={t('search.corrected', {
            typed: search.corrections.map(({ typed }) => typed).join(' '),
            corrected: search.corrections.map(({ corrected }) => corrected).join(' '),
          })}
        />
      )}
      {hasResults && search.isWidened && (
        <Banner tone="blue" icon="map-marker-radius" title={t('search.widened')} />
      )}
      {hasResults && search.unfilteredCount > search.totalCount && (
        <View style={styles.hiddenMatches}>
          <Chip
            variant="tonal"
            trailingIcon="chevron-right"
            title={t('search.showAll', { count: search.unfilteredCount })}
            label={t('search.showAll', { count: search.unfilteredCount })}
            onPress={onClearFilters}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.betweenCards },
  countRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginVertical: -10,
  },
  hiddenMatches: { alignItems: 'flex-start', marginVertical: -4 },
});
