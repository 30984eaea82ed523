import type { ReactElement } from 'react';

import { CategoryGrid } from '../../components/contacts/CategoryGrid';
import { AppText } from '../../components/ui/AppText';
import type { Category, ContactFilter } from '../../directory/types';
import { useCategories } from '../../hooks/directoryQueries';
import { useLocale } from '../../hooks/useLocale';
import { colors } from '../../theme';

type Props = { filter: ContactFilter; onSelect: (category: Category) => void };

export function CategoryShortcuts({ filter, onSelect }: Props): ReactElement {
  const { t } = useLocale();
  const categories = useCategories(filter);
  return (
    <>
      <AppText color={colors.textSecondary}>{t('search.hint')}</AppText>
      <CategoryGrid categories={categories ?? []} onSelect={onSelect} />
    </>
  );
}
