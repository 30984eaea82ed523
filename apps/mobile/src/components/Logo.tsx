import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import logoImage from '../../assets/logo.png';

type Props = { size: number };

export function Logo({ size }: Props): ReactElement {
  return (
    <Image
      source={logoImage}
      accessibilityLabel=""
      aria-hidden
      style={{ width: size, height: size }}
    />
  );
}
