import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterPicker } from '../../components/filters/FilterPicker';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { FILTER_FIELDS, type FilterField } from '../../directory/filters';
import type { ContactFilter } from '../../directory/types';
import type { ResolvedFilter } from '../../hooks/directoryQueries';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { colors } from '../../theme';

type Props = { resolved: ResolvedFilter; onChange: (filter: ContactFilter) => void };

/** A chip for each chosen level, which opens that level's picker. */
export function Breadcrumbs({ resolved, onChange }: Props): ReactElement | null {
  const { t, getName } = useLocale();
  const { isLargeText } = useLayout();
  const [openField, setOpenField] = useState<FilterField | null>(null);
  const levels = FILTER_FIELDS.flatMap((field) => {
    const entity = resolved[field];
    return entity ? { field, name: getName(entity) } : [];
  });
  if (levels.length === 0) return null;
  return (
    <View style={styles.breadcrumbs}>
      {levels.map(({ field, name }, index) => {
        const isLast = index === levels.length - 1;
        return (
          <View key={field} style={styles.level}>
            <Chip
              variant={isLast ? 'selected' : 'outline'}
              title={name}
              label={`${t(`filter.name.${field}`)}: ${name}`}
              trailingIcon="chevron-down"
              onPress={() => setOpenField(field)}
            />
            {!isLast && !isLargeText && (
              <Icon name="chevron-right" size={18} color={colors.inputBorder} />
            )}
          </View>
        );
      })}
      {openField && (
        <FilterPicker
          field={openField}
          filter={resolved.filter}
          onChange={onChange}
          onClose={() => setOpenField(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  breadcrumbs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 1, marginVertical: -5 },
  level: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 1 },
});
