import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import { Mukta_800ExtraBold } from '@expo-google-fonts/mukta/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import type { PropsWithChildren, ReactNode } from 'react';

import { LaunchView } from '../components/LaunchView';
import { fonts } from '../theme';

/** Waits for the bundled fonts. If one fails to load, the app goes on in the system font. */
export function FontLoader({ children }: PropsWithChildren): ReactNode {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: Mukta_400Regular,
    [fonts.semiBold]: Mukta_600SemiBold,
    [fonts.extraBold]: Mukta_800ExtraBold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error ? children : <LaunchView />;
}
