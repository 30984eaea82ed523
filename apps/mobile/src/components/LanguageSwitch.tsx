import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../context/SettingsContext';
import { useLocale } from '../hooks/useLocale';
import { LANGUAGE_NAMES, LANGUAGES } from '../i18n/languages';
import { colors, radii, shadows } from '../theme';
import { AppText } from './ui/AppText';
import { Touchable } from './ui/Touchable';

export function LanguageSwitch(): ReactElement {
  const { t, language } = useLocale();
  const { updateSettings } = useSettings();
  return (
    <View role="radiogroup" aria-label={t('settings.language')} style={styles.track}>
      {LANGUAGES.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={LANGUAGE_NAMES[option]}
          accessibilityLanguage={option}
          aria-checked={option === language}
          onPress={() => updateSettings({ language: option })}
          style={[styles.option, option === language && styles.selectedOption]}
        >
          <AppText variant="bodyStrong" color={option === language ? colors.primary : colors.text}>
            {LANGUAGE_NAMES[option]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.button,
    backgroundColor: colors.border,
  },
  option: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
  selectedOption: { backgroundColor: colors.surface, boxShadow: shadows.card },
});
