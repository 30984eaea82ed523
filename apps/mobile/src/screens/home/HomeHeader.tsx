import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../../components/Logo';
import { Chip } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { Title } from '../../components/ui/Title';
import { useSettings } from '../../context/SettingsContext';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { spacing } from '../../theme';

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const { t, language } = useLocale();
  const { isLargeText } = useLayout();
  const { updateSettings } = useSettings();
  const otherLanguage = language === 'en' ? 'ne' : 'en';
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        {!isLargeText && <Logo size={34} />}
        <Title>{t('common.appName')}</Title>
      </View>
      <Chip
        title={LANGUAGE_NAMES[otherLanguage]}
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() => updateSettings({ language: otherLanguage })}
      />
      <IconButton
        icon="cog-outline"
        size={26}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.screenEdge,
    paddingRight: 4,
  },
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
