import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findFallbackNumber } from '../../directory/emergencyNumbers';
import { useEmergencyNumbers } from '../../hooks/useEmergencyNumbers';
import { useLocale } from '../../hooks/useLocale';
import { colors } from '../../theme';
import { AppText } from '../ui/AppText';
import { RowContent, rowStyles } from '../ui/Row';
import { CallButton } from './CallButton';
import { CategoryBadge } from './CategoryBadge';

type Props = { missingCategoryId: 'police' | 'fire' | 'ambulance' | 'hospital' };

/** Offers the national number, labelled as such, where an area has no contact of a category. */
export function NationalNumberRow({ missingCategoryId }: Props): ReactElement | null {
  const { t, getName } = useLocale();
  const number = findFallbackNumber(useEmergencyNumbers(), missingCategoryId);
  if (!number) return null;
  return (
    <View style={rowStyles.withActions}>
      <View style={[rowStyles.row, rowStyles.main]}>
        <RowContent
          leading={<CategoryBadge category={{ id: number.categoryId, icon: number.icon }} />}
          title={t('area.nationalNumber', { name: getName(number) })}
          subtitle={t(`area.missing.${missingCategoryId}`)}
        >
          <AppText variant="bodyStrong" color={colors.primary}>
            {number.phone}
          </AppText>
        </RowContent>
      </View>
      <CallButton name={getName(number)} phone={number.phone} />
    </View>
  );
}
