import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii } from '../../theme';

const SLIDE_DURATION_MS = 220;

type Props = {
  /** Names the dialog for screen readers. */
  title: string;
  onClose: () => void;
  /** Fills the screen's height, so that a filtered list does not move its search field. */
  isTall?: boolean;
  children: ReactNode;
};

/** A bottom sheet, shown while it is mounted. The backdrop and the back button close it. */
export function Sheet({ title, onClose, isTall, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const offsetY = useSharedValue(isMotionReduced ? 0 : height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offsetY]);

  return (
    <Modal
      transparent
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.backdrop}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[!isTall && styles.fill, { minHeight: insets.top + 24 }]}
        />
        <Animated.View
          style={[styles.sheet, isTall && styles.fill, slideStyle]}
          onAccessibilityEscape={onClose}
        >
          {children}
          <View style={{ height: insets.bottom }} />
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
});
