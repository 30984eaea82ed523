import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ContactList } from '../../components/contacts/ContactList';
import { UrgentStrip } from '../../components/contacts/UrgentStrip';
import { BackButton } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { useSettings } from '../../context/SettingsContext';
import { lacksNationalNumber } from '../../directory/emergencyNumbers';
import { hasFilter, setFilterArea } from '../../directory/filters';
import type { ContactFilter } from '../../directory/types';
import { useResolvedFilter, type ResolvedFilter } from '../../hooks/directoryQueries';
import { useContactSearch } from '../../hooks/useContactSearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { useLocator } from '../../hooks/useLocator';
import { spacing } from '../../theme';
import { CategoryShortcuts } from './CategoryShortcuts';
import { FilterChips } from './FilterChips';
import { NoResults } from './NoResults';
import { ResultSummary } from './ResultSummary';

const DEBOUNCE_MS = 200;

export function SearchScreen(): ReactElement | null {
  const { settings } = useSettings();
  const resolved = useResolvedFilter(settings.lastUsedFilters);
  return resolved ? <SearchView resolved={resolved} /> : null;
}

function SearchView({ resolved }: { resolved: ResolvedFilter }): ReactElement {
  const { t, getName } = useLocale();
  const { isShort, isLargeText } = useLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasRoomForStrip = !isKeyboardVisible || !(isShort || isLargeText);
  const { updateSettings } = useSettings();
  const { filter } = resolved;
  const [text, setText] = useState('');
  const search = useContactSearch(useDebouncedValue(text.trim(), DEBOUNCE_MS), filter);
  const locator = useLocator((area) =>
    updateSettings({ lastUsedFilters: setFilterArea(filter, area) }),
  );

  function changeFilter(lastUsedFilters: ContactFilter): void {
    locator.reset();
    updateSettings({ lastUsedFilters });
  }

  function clearFilters(): void {
    // With no chip set, the text is the only filter left to clear.
    if (hasFilter(filter)) changeFilter({});
    else setText('');
  }

  const hasNoResults = search?.totalCount === 0;
  const showsShortcuts = search?.text === '' && !filter.categoryId;
  const needsUrgentStrip = search && !showsShortcuts && lacksNationalNumber(search.contacts);

  function renderEmptyView(): ReactElement | null {
    if (!search) return null;
    if (!hasNoResults)
      return (
        <CategoryShortcuts filter={filter} onSelect={(category) => setText(getName(category))} />
      );
    return <NoResults unfilteredCount={search.unfilteredCount} onClearFilters={clearFilters} />;
  }

  return (
    <Screen
      header={
        <>
          <View style={styles.fieldRow}>
            <BackButton />
            <View style={styles.field}>
              <SearchField
                label={t('search.fieldLabel')}
                value={text}
                onChangeText={setText}
                autoFocus
              />
            </View>
          </View>
          <FilterChips resolved={resolved} onChange={changeFilter} />
        </>
      }
      footer={needsUrgentStrip && hasRoomForStrip && <UrgentStrip />}
    >
      <ContactList
        contacts={search && !showsShortcuts ? search.contacts : []}
        scrollResetKey={JSON.stringify([search?.text, filter])}
        header={
          <ResultSummary
            search={search}
            resolved={resolved}
            locator={locator}
            onClearFilters={clearFilters}
          />
        }
        emptyView={<View style={styles.emptyView}>{renderEmptyView()}</View>}
        onEndReached={showsShortcuts ? undefined : search?.loadNextPage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fieldRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 6,
    paddingLeft: 4,
    paddingRight: spacing.screenEdge,
  },
  field: { flex: 1 },
  emptyView: { flexGrow: 1, gap: spacing.betweenCards },
});
