import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { UrgentStrip } from '../../components/contacts/UrgentStrip';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { Logo } from '../../components/Logo';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { IconBadge } from '../../components/ui/IconBadge';
import { Ridge } from '../../components/ui/Ridge';
import { RowContent, rowStyles } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useSettings } from '../../context/SettingsContext';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { colors, spacing } from '../../theme';

const POINTS = [
  { key: 'independent', icon: 'bank-off-outline', tone: 'blue' },
  { key: 'callFirst', icon: 'phone-alert', tone: 'red' },
  { key: 'privacy', icon: 'shield-lock-outline', tone: 'green' },
] as const;

export function NoticeScreen(): ReactElement {
  const { t } = useLocale();
  const { updateSettings } = useSettings();
  const { isShort, isLargeText } = useLayout();
  const isCompact = isShort || isLargeText;
  return (
    <Screen
      footer={
        <>
          <UrgentStrip />
          <Button
            title={t('notice.accept')}
            onPress={() => updateSettings({ disclaimerAccepted: true })}
          />
        </>
      }
    >
      <ScrollView>
        <View style={styles.hero}>
          <View style={isCompact ? styles.compactBrand : styles.brand}>
            <Logo size={isCompact ? 44 : 76} />
            <AppText role="heading" variant={isCompact ? 'title' : 'display'}>
              {t('common.appName')}
            </AppText>
          </View>
          <AppText color={colors.textSecondary} isCentered>
            {t('notice.tagline')}
          </AppText>
        </View>
        <Ridge
          peakColor={colors.primaryTint}
          hillColor={colors.primaryMint}
          style={[styles.ridge, isCompact && styles.compactRidge]}
        />
        <LinearGradient
          colors={[colors.primaryMint, colors.background]}
          locations={[0, 0.4]}
          style={styles.content}
        >
          {isCompact && <LanguageSwitch />}
          <RowGroup>
            {POINTS.map(({ key, icon, tone }) => (
              <View key={key} style={rowStyles.row}>
                <RowContent
                  leading={<IconBadge icon={icon} tone={tone} />}
                  title={t(`notice.${key}.title`)}
                  subtitle={t(`notice.${key}.text`)}
                />
              </View>
            ))}
          </RowGroup>
          {!isCompact && <LanguageSwitch />}
        </LinearGradient>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    paddingTop: 12,
    paddingHorizontal: spacing.screenEdge,
    backgroundColor: colors.surface,
  },
  brand: { alignItems: 'center' },
  compactBrand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  ridge: { height: 68, marginBottom: -1, backgroundColor: colors.surface },
  compactRidge: { height: 32 },
  content: { gap: 14, paddingHorizontal: spacing.screenEdge, paddingBottom: 16 },
});
