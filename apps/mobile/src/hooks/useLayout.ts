import { useWindowDimensions } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { spacing } from '../theme';

type Layout = {
  /** Text is enlarged so far that decoration must give way to it. */
  isLargeText: boolean;
  isNarrow: boolean;
  isShort: boolean;
  /** How many cells fit across the screen, `minCellWidth` being for the default text size. */
  countColumns: (minCellWidth: number) => number;
};

export function useLayout(): Layout {
  // This hook also re-renders the caller when the system's text size changes.
  const { width, height } = useWindowDimensions();
  const fontScale = useServices().device.getFontScale();
  const rowWidth = width - 2 * spacing.screenEdge + spacing.betweenCards;
  return {
    isLargeText: fontScale >= 1.4,
    isNarrow: width / fontScale < 370,
    isShort: height < 640,
    countColumns: (minCellWidth) =>
      Math.max(1, Math.floor(rowWidth / (minCellWidth * fontScale + spacing.betweenCards))),
  };
}
