import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { title: string; tone: Tone; icon?: IconName };

export function Tag({ title, tone, icon }: Props): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText variant="captionStrong" color={foreground}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 1,
    borderRadius: radii.input,
  },
});
