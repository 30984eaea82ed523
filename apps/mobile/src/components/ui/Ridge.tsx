import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

type Props = { peakColor: string; hillColor: string; style: StyleProp<ViewStyle> };

/** A mountain skyline that stretches to fill `style`'s box. */
export function Ridge({ peakColor, hillColor, style }: Props): ReactElement {
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 390 80" preserveAspectRatio="none">
        <Path
          fill={peakColor}
          d="M0 44 40 24 66 36 114 3 150 27 172 18 210 42 266 1 304 28 330 16 390 46V80H0Z"
        />
        <Path fill={hillColor} d="M0 56C60 34 110 36 180 48S320 38 390 50V80H0Z" />
      </Svg>
    </View>
  );
}
