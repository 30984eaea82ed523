import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { getInitials } from '../../personal/getInitials';
import { fonts, radii, tones, type Tone } from '../../theme';
import { Icon } from '../ui/Icon';

const AVATAR_TONES: Tone[] = ['orange', 'purple', 'blue', 'teal', 'red'];

type Props = { name: string; photoFileName: string | null; size: number };

/** The photo covers the initials, which therefore show if its file cannot be read. */
export function Avatar({ name, photoFileName, size }: Props): ReactElement {
  const { photos } = useServices();
  const initials = getInitials(name);
  const { foreground, background } =
    tones[initials ? AVATAR_TONES[initials.charCodeAt(0) % AVATAR_TONES.length] : 'green'];
  const fontSize = Math.round(size * 0.36);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      {initials ? (
        <Text
          allowFontScaling={false}
          style={{
            color: foreground,
            fontFamily: fonts.extraBold,
            fontSize,
            lineHeight: fontSize * 1.7,
          }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={size / 2} color={foreground} />
      )}
      {photoFileName ? (
        // A disk cache would keep a copy after the contact is deleted.
        <Image
          source={{ uri: photos.getUri(photoFileName) }}
          cachePolicy="none"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
