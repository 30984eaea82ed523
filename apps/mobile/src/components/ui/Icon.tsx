import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { colors } from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

export function Icon({ name, size = 22, color = colors.text }: Props): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}

/** A newer dataset may name an icon that this build's font lacks. */
export function toIconName(name: string): IconName {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, name)
    ? (name as IconName)
    : 'phone-outline';
}
