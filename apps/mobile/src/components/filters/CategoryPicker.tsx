import { useState, type ReactElement, type ReactNode } from 'react';

import type { ContactFilter } from '../../directory/types';
import { useCategories } from '../../hooks/directoryQueries';
import { useLocale } from '../../hooks/useLocale';
import { filterCategories } from '../../search/filterCategories';
import { CategoryBadge } from '../contacts/CategoryBadge';
import { PickerSheet } from './PickerSheet';

type Props = {
  title: string;
  searchLabel: string;
  filter: ContactFilter;
  shortcuts?: ReactNode;
  onSelect: (categoryId: string) => void;
  onClose: () => void;
};

export function CategoryPicker({ filter, onSelect, ...sheetProps }: Props): ReactElement {
  const { t, getName } = useLocale();
  const [text, setText] = useState('');
  const categories = useCategories(filter);
  const options =
    categories &&
    filterCategories(categories, text).map((category) => ({
      key: category.id,
      leading: <CategoryBadge category={category} size={40} />,
      title: getName(category),
      subtitle: t('common.contactCount', { count: category.contactCount }),
      isSelected: category.id === filter.categoryId,
      onSelect: () => onSelect(category.id),
    }));
  return <PickerSheet {...sheetProps} text={text} onChangeText={setText} options={options} />;
}
