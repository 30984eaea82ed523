import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';

type Props = { header?: ReactNode; footer?: ReactNode; children: ReactNode };

/** A header, a body and a bottom action bar, all clear of the system bars and the keyboard. */
export function Screen({ header, footer, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View
        style={[styles.header, { paddingTop: insets.top }, Boolean(header) && styles.headerBorder]}
      >
        {header}
      </View>
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + FOOTER_PADDING }]}>
          {footer}
        </View>
      ) : (
        <View style={{ height: insets.bottom }} />
      )}
    </KeyboardAvoidingView>
  );
}

type ContentProps = {
  children: ReactNode;
  /** Content without a control takes the focus itself, so that a keyboard can scroll it. */
  hasOnlyText?: boolean;
  ref?: Ref<ScrollView>;
};

export function ScrollContent({ children, hasOnlyText, ref }: ContentProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={hasOnlyText ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      {children}
    </ScrollView>
  );
}

const FOOTER_PADDING = 12;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.surface },
  headerBorder: { borderBottomWidth: 1, borderBottomColor: colors.border },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.betweenCards,
    paddingHorizontal: spacing.screenEdge,
    paddingTop: 12,
    paddingBottom: 20,
  },
  footer: {
    gap: spacing.betweenCards,
    paddingTop: FOOTER_PADDING,
    paddingHorizontal: spacing.screenEdge,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export const contentStyle = styles.content;
