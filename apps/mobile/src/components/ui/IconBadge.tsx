import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconBadge({ icon, tone = 'green', size = 44 }: Props): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
