import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = { title: string; action?: ReactNode };

export function Header({ title, action }: Props): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <View style={styles.header}>
      <BackButton />
      <AppText
        role="heading"
        variant={isLargeText ? 'captionStrong' : 'section'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
  },
  title: { flex: 1, paddingRight: 4 },
});
