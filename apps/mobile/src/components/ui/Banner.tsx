import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { radii, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { title: string; label?: string; onPress: () => void };
};

/** A message in the flow of a screen, announced to screen readers when it appears. */
export function Banner({
  title,
  message,
  tone = 'amber',
  icon = 'alert',
  action,
}: Props): ReactElement {
  const { isLargeText } = useLayout();
  const { foreground, background } = tones[tone];
  useAnnouncement(message ? `${title} ${message}` : title);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background }]}>
      {!isLargeText && <Icon name={icon} color={foreground} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={foreground}>
          {title}
        </AppText>
        {message ? <AppText color={foreground}>{message}</AppText> : null}
        {action && (
          <Touchable
            label={action.label ?? action.title}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText variant="bodyStrong" color={foreground} style={styles.actionText}>
              {action.title}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
  action: { justifyContent: 'center', marginVertical: -10 },
  actionText: { textDecorationLine: 'underline', paddingVertical: 12 },
});
