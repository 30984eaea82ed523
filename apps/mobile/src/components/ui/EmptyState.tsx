import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii, spacing, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Title } from './Title';

type Props = { icon: IconName; tone?: Tone; title: string; message: string; children?: ReactNode };

/** Says why there is nothing to show, with the next actions in `children`. */
export function EmptyState({
  icon,
  tone = 'green',
  title,
  message,
  children,
}: Props): ReactElement {
  const { isLargeText, isShort } = useLayout();
  const { foreground, background } = tones[tone];
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      {!isLargeText && !isShort && (
        <View style={[styles.outerCircle, { backgroundColor: background }]}>
          <View style={[styles.innerCircle, { backgroundColor: foreground }]} />
          <Icon name={icon} size={50} color={foreground} />
        </View>
      )}
      {!isLargeText && isShort && <IconBadge icon={icon} tone={tone} size={52} />}
      <Title isCentered>{title}</Title>
      <AppText color={colors.textSecondary} isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
  },
  outerCircle: {
    width: 132,
    height: 132,
    marginBottom: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  innerCircle: {
    position: 'absolute',
    width: 92,
    height: 92,
    borderRadius: radii.round,
    opacity: 0.1,
  },
  actions: { minWidth: 170, maxWidth: '100%', gap: spacing.betweenCards, marginTop: 14 },
});
