import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import type { Locator } from '../../hooks/useLocator';
import { colors, radii } from '../../theme';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { TextButton } from '../ui/TextButton';
import { OperatorCard } from './OperatorCard';

type Props = { locator: Locator };

/** The progress or the result of "Use my location". */
export function LocationStatus({ locator }: Props): ReactElement | null {
  const { t } = useLocale();
  const { openSystemSettings } = useExternalApps();
  const { state } = locator;
  switch (state.status) {
    case 'idle':
      return null;
    case 'locating':
      return <LocatingRow onCancel={locator.reset} />;
    case 'denied':
      return <Banner icon="map-marker-off" title={t('location.denied')} />;
    case 'blocked':
      return (
        <Banner
          icon="map-marker-off"
          title={t('location.denied')}
          message={t('location.blocked')}
          action={{ title: t('common.openSettings'), onPress: openSystemSettings }}
        />
      );
    case 'noFix':
      return (
        <Banner
          icon="crosshairs-question"
          title={t('location.noFix')}
          message={t('location.noFixAdvice')}
          action={{ title: t('common.tryAgain'), onPress: locator.locate }}
        />
      );
    case 'outsideNepal':
      return (
        <Banner
          icon="earth"
          title={t('location.outsideNepal')}
          message={t('location.outsideNepalAdvice')}
        />
      );
    case 'resolved':
      return (
        <>
          {state.isOffline && state.area.provinceId && (
            <Banner
              tone="blue"
              icon="wifi-off"
              title={t('location.needsInternet')}
              message={t('location.filledOffline')}
            />
          )}
          {state.limitation && (
            <Banner
              icon="map-marker-question"
              title={t(state.area.provinceId ? 'location.partial' : 'location.nothingFilled')}
              message={t(`location.limitation.${state.limitation}`)}
            />
          )}
          <OperatorCard area={state.area} position={state.position} onClose={locator.reset} />
        </>
      );
  }
}

function LocatingRow({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useLocale();
  const { isLargeText } = useLayout();
  useAnnouncement(t('location.locating'));
  return (
    <View role="status" style={styles.locating}>
      {!isLargeText && <ActivityIndicator color={colors.primary} aria-hidden />}
      <AppText variant="bodyStrong" style={styles.locatingText}>
        {t('location.locating')}
      </AppText>
      <TextButton title={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  locating: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
  locatingText: { flexGrow: 1 },
});
