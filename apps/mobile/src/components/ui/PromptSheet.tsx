import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { colors, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Sheet } from './Sheet';
import { Title } from './Title';

type Props = {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  closeTitle: string;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet with a message, the actions in `children`, and a button that closes it. */
export function PromptSheet({
  icon,
  tone,
  title,
  message,
  closeTitle,
  onClose,
  children,
}: Props): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          {!isLargeText && <IconBadge icon={icon} tone={tone} size={60} />}
          <Title isCentered>{title}</Title>
          {message ? (
            <AppText color={colors.textSecondary} isCentered>
              {message}
            </AppText>
          ) : null}
        </View>
        {children}
        <Button variant="tonal" title={closeTitle} onPress={onClose} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.betweenCards, padding: 20, paddingTop: 26 },
  heading: { alignItems: 'center', gap: 4, marginBottom: 6 },
});
