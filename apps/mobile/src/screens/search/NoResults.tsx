import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useLocale } from '../../hooks/useLocale';

type Props = { unfilteredCount: number; onClearFilters: () => void };

export function NoResults({ unfilteredCount, onClearFilters }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="text-search"
      title={t('search.noResults')}
      message={
        unfilteredCount > 0
          ? t('search.hiddenMatches', { count: unfilteredCount })
          : t('search.noResultsAdvice')
      }
    >
      <Button title={t('search.clearFilters')} onPress={onClearFilters} />
    </EmptyState>
  );
}
