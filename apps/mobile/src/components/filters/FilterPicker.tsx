import type { ReactElement } from 'react';

import {
  clearFilterField,
  getParentArea,
  isInsideArea,
  setFilterArea,
  type FilterField,
} from '../../directory/filters';
import type { Area, ContactFilter } from '../../directory/types';
import { useLocale } from '../../hooks/useLocale';
import { Button } from '../ui/Button';
import { AreaPicker } from './AreaPicker';
import { CategoryPicker } from './CategoryPicker';

type Props = {
  field: FilterField;
  filter: ContactFilter;
  onChange: (filter: ContactFilter) => void;
  onClose: () => void;
};

/** The sheet that changes one field of `filter`, keeping the others consistent with it. */
export function FilterPicker({ field, filter, onChange, onClose }: Props): ReactElement {
  const { t } = useLocale();

  function applyFilter(nextFilter: ContactFilter): void {
    onClose();
    onChange(nextFilter);
  }

  function selectArea(area: Area): void {
    // Choosing the area that is already chosen keeps the levels below it.
    applyFilter(isInsideArea(filter, area) ? filter : setFilterArea(filter, area));
  }

  const sheetProps = {
    title: t(`filter.choose.${field}`),
    searchLabel: t(`filter.search.${field}`),
    shortcuts: filter[`${field}Id`] && (
      <Button
        variant="tonal"
        title={t(`filter.any.${field}`)}
        onPress={() => applyFilter(clearFilterField(filter, field))}
      />
    ),
    onClose,
  };
  if (field === 'category') {
    return (
      <CategoryPicker
        {...sheetProps}
        filter={filter}
        onSelect={(categoryId) => applyFilter({ ...filter, categoryId })}
      />
    );
  }
  return (
    <AreaPicker
      {...sheetProps}
      levels={[field]}
      within={getParentArea(filter, field)}
      selectedArea={filter}
      onSelect={selectArea}
    />
  );
}
