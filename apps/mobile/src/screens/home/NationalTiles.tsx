import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryBadge } from '../../components/contacts/CategoryBadge';
import { AppText } from '../../components/ui/AppText';
import { cardStyles } from '../../components/ui/Card';
import { Grid } from '../../components/ui/Grid';
import { Icon, toIconName } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { isEmergencyCategory } from '../../directory/emergencyNumbers';
import type { Category } from '../../directory/types';
import { useNationalContacts } from '../../hooks/directoryQueries';
import { useCallAction } from '../../hooks/useCallAction';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import type { Callee } from '../../phone/phoneNumber';
import { colors, gradients, radii, shadows } from '../../theme';

const LARGE_TILE_COUNT = 3;
const LARGE_TILE_MIN_WIDTH = 88;

type TileProps = Callee & { category: Category };

export function NationalTiles(): ReactElement {
  const { getName } = useLocale();
  const isStacked = useLayout().countColumns(LARGE_TILE_MIN_WIDTH) < LARGE_TILE_COUNT;
  const tiles = (useNationalContacts() ?? []).flatMap((contact) =>
    contact.primaryPhone
      ? {
          id: contact.id,
          name: getName(contact),
          phone: contact.primaryPhone,
          category: contact.category,
        }
      : [],
  );
  return (
    <>
      <Grid minCellWidth={LARGE_TILE_MIN_WIDTH} maxColumnCount={isStacked ? 1 : LARGE_TILE_COUNT}>
        {tiles.slice(0, LARGE_TILE_COUNT).map(({ id, ...tile }) => (
          <LargeTile key={id} {...tile} isStacked={isStacked} />
        ))}
      </Grid>
      <Grid minCellWidth={102}>
        {tiles.slice(LARGE_TILE_COUNT).map(({ id, ...tile }) => (
          <SmallTile key={id} {...tile} />
        ))}
      </Grid>
    </>
  );
}

function LargeTile({
  name,
  phone,
  category,
  isStacked,
}: TileProps & { isStacked: boolean }): ReactElement {
  const getCallAction = useCallAction();
  const { isNarrow, isLargeText } = useLayout();
  const icon = <Icon name={toIconName(category.icon)} size={32} color={colors.textOnColor} />;
  const callMark = (
    <View style={styles.callMark}>
      <Icon name="phone" size={15} color={colors.textOnColor} />
    </View>
  );
  const text = (
    <View style={isStacked && styles.stackedText}>
      <AppText
        variant={isLargeText || phone.length > 3 ? 'title' : 'display'}
        color={colors.textOnColor}
        style={styles.number}
      >
        {phone}
      </AppText>
      <AppText variant={isNarrow ? 'captionStrong' : 'bodyStrong'} color={colors.textOnColor}>
        {name}
      </AppText>
    </View>
  );
  return (
    <Touchable {...getCallAction({ name, phone })} style={styles.largeTile}>
      <LinearGradient
        colors={isEmergencyCategory(category.id) ? gradients[category.id] : gradients.brand}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={[
          styles.gradient,
          isNarrow && styles.narrowGradient,
          isStacked && styles.stackedGradient,
        ]}
      >
        {isStacked ? (
          <>
            {icon}
            {text}
            {callMark}
          </>
        ) : (
          <>
            <View style={styles.iconRow}>
              {icon}
              {callMark}
            </View>
            {text}
          </>
        )}
      </LinearGradient>
    </Touchable>
  );
}

function SmallTile({ name, phone, category }: TileProps): ReactElement {
  const getCallAction = useCallAction();
  return (
    <Touchable {...getCallAction({ name, phone })} style={[cardStyles.card, styles.smallTile]}>
      <View style={styles.smallNumberRow}>
        <CategoryBadge category={category} size={30} />
        <AppText variant="section">{phone}</AppText>
      </View>
      <AppText variant="caption" color={colors.textSecondary} style={styles.smallName}>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  largeTile: { flexGrow: 1, borderRadius: radii.card, boxShadow: shadows.raised },
  gradient: { flexGrow: 1, gap: 6, padding: 12, paddingBottom: 8, borderRadius: radii.card },
  narrowGradient: { paddingHorizontal: 9 },
  stackedGradient: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingTop: 4,
  },
  stackedText: { flex: 1 },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between' },
  callMark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.overlayOnColor,
  },
  number: { marginBottom: -8 },
  smallTile: {
    flexGrow: 1,
    gap: 3,
    paddingLeft: 8,
    paddingRight: 1,
    paddingTop: 9,
    paddingBottom: 6,
    borderRadius: radii.tile,
  },
  smallName: { letterSpacing: -0.4 },
  smallNumberRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
