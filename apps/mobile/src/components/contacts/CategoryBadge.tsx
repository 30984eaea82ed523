import type { ReactElement } from 'react';

import type { Category } from '../../directory/types';
import { getCategoryTone } from '../../theme';
import { toIconName } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';

type Props = { category: Pick<Category, 'id' | 'icon'>; size?: number };

export function CategoryBadge({ category, size }: Props): ReactElement {
  return (
    <IconBadge icon={toIconName(category.icon)} tone={getCategoryTone(category.id)} size={size} />
  );
}
