import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CategoryGrid } from '../../components/contacts/CategoryGrid';
import { AppText } from '../../components/ui/AppText';
import { Ridge } from '../../components/ui/Ridge';
import { Title } from '../../components/ui/Title';
import { useCategories, type ResolvedFilter } from '../../hooks/directoryQueries';
import { useLocale } from '../../hooks/useLocale';
import type { BrowseParams } from '../../navigation/routes';
import { colors, gradients, radii } from '../../theme';
import { MissingCategories } from './MissingCategories';

const NO_BREAK_SPACE = '\u00a0';

type Props = { resolved: ResolvedFilter; areaName: string; onOpen: (params: BrowseParams) => void };

export function CategoryLevel({ resolved, areaName, onOpen }: Props): ReactElement | null {
  const { t } = useLocale();
  const { filter, province, district, palika } = resolved;
  const categories = useCategories(filter);
  if (!categories) return null;

  function describeArea(): string {
    if (palika)
      return `${t(`area.palikaType.${palika.type}`, { count: 1 })} · ${t('area.wardCount', { count: palika.wardCount })}`;
    if (district) return t('filter.name.district');
    return t(province ? 'filter.name.province' : 'browse.nationwideDetail');
  }

  const contactCount = categories.reduce((count, category) => count + category.contactCount, 0);
  const countText = t('common.contactCount', { count: contactCount });
  return (
    <>
      <LinearGradient
        colors={gradients.brand}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.hero}
      >
        <Ridge peakColor={colors.textOnColor} hillColor={colors.textOnColor} style={styles.ridge} />
        <Title color={colors.textOnColor}>{areaName}</Title>
        <AppText color={colors.textOnColor}>
          {describeArea()} · {countText.replace(' ', NO_BREAK_SPACE)}
        </AppText>
      </LinearGradient>
      <CategoryGrid
        categories={categories}
        onSelect={({ id }) => onOpen({ filter: { ...filter, categoryId: id } })}
      />
      {district && (
        <MissingCategories
          district={district}
          area={filter}
          localCategories={categories}
          onOpen={onOpen}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: 18,
    paddingTop: 14,
    paddingBottom: 26,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  ridge: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 52, opacity: 0.1 },
});
