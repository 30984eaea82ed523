import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Area } from '../../directory/types';
import { useResolvedFilter } from '../../hooks/directoryQueries';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useLocale } from '../../hooks/useLocale';
import type { Position } from '../../location/types';
import { colors } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { TextButton } from '../ui/TextButton';
import { Title } from '../ui/Title';

/** Five decimal places of a degree are about one metre. */
const COORDINATE_DECIMALS = 5;

type Props = { area: Area; position: Position; onClose: () => void };

/** Where the user is, to read out on an emergency call. */
export function OperatorCard({ area, position, onClose }: Props): ReactElement {
  const { t, getName, joinNames } = useLocale();
  const { copyText } = useExternalApps();
  const path = useResolvedFilter(area);
  const widerName = path?.district
    ? t('area.districtName', { name: getName(path.district) })
    : joinNames(path?.province);
  const areaName = [joinNames(path?.palika), widerName].filter(Boolean).join(', ');
  const coordinates = [position.latitude, position.longitude]
    .map((degrees) => degrees.toFixed(COORDINATE_DECIMALS))
    .join(', ');
  const accuracy =
    position.accuracyMeters === null
      ? ''
      : t('location.accuracy', { meters: Math.ceil(position.accuracyMeters) });
  useAnnouncement(areaName && `${t('location.operatorTitle')}: ${areaName}`);
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <AppText role="heading" variant="captionStrong" color={colors.primary}>
          {t('location.operatorTitle')}
        </AppText>
        <View style={styles.close}>
          <IconButton
            icon="close"
            size={20}
            color={colors.textSecondary}
            label={t('location.hide')}
            onPress={onClose}
          />
        </View>
      </View>
      {areaName ? <Title>{areaName}</Title> : null}
      <AppText variant="rowTitle" selectable>
        {coordinates}
      </AppText>
      <View style={[styles.line, styles.lastLine]}>
        <AppText variant="caption" color={colors.textSecondary}>
          {accuracy}
        </AppText>
        <TextButton
          icon="content-copy"
          title={t('common.copy')}
          label={t('location.copy')}
          onPress={() => copyText([areaName, coordinates, accuracy].filter(Boolean).join('\n'))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingTop: 10, borderColor: colors.primary },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  close: { marginVertical: -12, marginRight: -12 },
  lastLine: { flexWrap: 'wrap', marginTop: -8 },
});
