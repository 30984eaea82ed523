import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { FilterPicker } from '../../components/filters/FilterPicker';
import { Chip } from '../../components/ui/Chip';
import { clearFilterField, FILTER_FIELDS, type FilterField } from '../../directory/filters';
import type { ContactFilter } from '../../directory/types';
import type { ResolvedFilter } from '../../hooks/directoryQueries';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';

type Props = { resolved: ResolvedFilter; onChange: (filter: ContactFilter) => void };

export function FilterChips({ resolved, onChange }: Props): ReactElement {
  const { t, getName } = useLocale();
  const [openField, setOpenField] = useState<FilterField | null>(null);

  function renderChip(field: FilterField): ReactElement {
    const entity = resolved[field];
    const fieldName = t(`filter.name.${field}`);
    const openPicker = (): void => {
      Keyboard.dismiss();
      setOpenField(field);
    };
    if (!entity)
      return (
        <Chip
          key={field}
          title={fieldName}
          label={fieldName}
          trailingIcon="chevron-down"
          onPress={openPicker}
        />
      );
    return (
      <Chip
        key={field}
        variant="selected"
        title={getName(entity)}
        label={`${fieldName}: ${getName(entity)}`}
        onPress={openPicker}
        clearAction={{
          label: t('filter.remove', { name: getName(entity) }),
          onPress: () => onChange(clearFilterField(resolved.filter, field)),
        }}
      />
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {FILTER_FIELDS.map(renderChip)}
      </ScrollView>
      {openField && (
        <FilterPicker
          field={openField}
          filter={resolved.filter}
          onChange={onChange}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: spacing.screenEdge, paddingVertical: 4 },
});
