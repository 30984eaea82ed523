import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Category, WithContactCount } from '../../directory/types';
import { useLocale } from '../../hooks/useLocale';
import { colors } from '../../theme';
import { AppText } from '../ui/AppText';
import { cardStyles } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { Touchable } from '../ui/Touchable';
import { CategoryBadge } from './CategoryBadge';

type Props = { categories: WithContactCount<Category>[]; onSelect: (category: Category) => void };

/** A tile for each of `categories` that has a contact. */
export function CategoryGrid({ categories, onSelect }: Props): ReactElement {
  const { t, getName, formatNumber } = useLocale();
  return (
    <Grid minCellWidth={102}>
      {categories
        .filter(({ contactCount }) => contactCount > 0)
        .map((category) => (
          <Touchable
            key={category.id}
            label={`${getName(category)}, ${t('common.contactCount', { count: category.contactCount })}`}
            onPress={() => onSelect(category)}
            style={[cardStyles.card, styles.tile]}
          >
            <CategoryBadge category={category} size={52} />
            <AppText variant="captionStrong" isCentered style={styles.name}>
              {getName(category)}
            </AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {formatNumber(category.contactCount)}
            </AppText>
          </Touchable>
        ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingTop: 14,
    paddingBottom: 10,
  },
  name: { marginTop: 8 },
});
