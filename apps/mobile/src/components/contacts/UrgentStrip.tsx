import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCallAction } from '../../hooks/useCallAction';
import { useEmergencyNumbers } from '../../hooks/useEmergencyNumbers';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { colors, getCategoryTone, radii, tones } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon, toIconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Dials police, fire and ambulance. It needs neither the database nor the navigator. */
export function UrgentStrip(): ReactElement {
  const { t, getName } = useLocale();
  const { isLargeText } = useLayout();
  const getCallAction = useCallAction();
  const numbers = useEmergencyNumbers();
  return (
    <View style={styles.strip}>
      <AppText variant="captionStrong" color={colors.textSecondary}>
        {t('call.urgent')}
      </AppText>
      <View style={styles.buttons}>
        {numbers.map((number) => {
          const { foreground, background } = tones[getCategoryTone(number.categoryId)];
          return (
            <Touchable
              key={number.categoryId}
              {...getCallAction({ name: getName(number), phone: number.phone })}
              style={[styles.button, { backgroundColor: background }]}
            >
              <AppText variant="button" color={foreground}>
                {number.phone}
              </AppText>
              {isLargeText ? (
                <Icon name={toIconName(number.icon)} size={26} color={foreground} />
              ) : (
                <AppText variant="captionStrong" color={foreground} isCentered style={styles.name}>
                  {getName(number)}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 6 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: radii.button,
  },
  name: { marginTop: -3 },
});
