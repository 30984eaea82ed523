import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AreaPicker } from '../../components/filters/AreaPicker';
import { LocationStatus } from '../../components/location/LocationStatus';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { SectionTitle } from '../../components/ui/Section';
import { TextButton } from '../../components/ui/TextButton';
import { useSettings } from '../../context/SettingsContext';
import { getNarrowestEntity } from '../../directory/areas';
import type { Area } from '../../directory/types';
import { useResolvedFilter } from '../../hooks/directoryQueries';
import { useLocale } from '../../hooks/useLocale';
import { useLocator } from '../../hooks/useLocator';
import { colors, spacing } from '../../theme';
import { AreaContacts } from './AreaContacts';

type Props = { scrollIntoView: () => void };

export function YourAreaSection({ scrollIntoView }: Props): ReactElement | null {
  const { t, getName } = useLocale();
  const { settings, updateSettings } = useSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const locator = useLocator((homeArea) => updateSettings({ homeArea }));
  const resolved = useResolvedFilter(settings.homeArea);
  if (!resolved) return null;
  const chosenEntity = getNarrowestEntity(resolved);

  function selectArea(homeArea: Area): void {
    setIsPickerOpen(false);
    locator.reset();
    updateSettings({ homeArea });
  }

  function locate(): void {
    setIsPickerOpen(false);
    locator.locate();
  }

  /** A lookup's result makes the section grow, often below the fold. */
  function revealLookup(): void {
    if (locator.state.status !== 'idle') scrollIntoView();
  }

  const locateButton = (
    <Button variant="tonal" icon="crosshairs-gps" title={t('location.use')} onPress={locate} />
  );
  return (
    <View style={styles.section} onLayout={revealLookup}>
      <SectionTitle
        title={t('home.yourArea')}
        action={
          <Chip
            variant="tonal"
            leadingIcon="map-marker"
            trailingIcon="chevron-down"
            title={chosenEntity ? getName(chosenEntity) : t('home.chooseArea')}
            label={
              chosenEntity
                ? t('home.changeArea', { name: getName(chosenEntity) })
                : t('home.chooseArea')
            }
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      <LocationStatus locator={locator} />
      {chosenEntity && <AreaContacts resolved={resolved} areaName={getName(chosenEntity)} />}
      {!chosenEntity && locator.state.status !== 'locating' && (
        <Card style={styles.invitation}>
          <AppText color={colors.textSecondary}>{t('home.areaInvitation')}</AppText>
          {locateButton}
        </Card>
      )}
      {isPickerOpen && (
        <AreaPicker
          title={t('home.chooseArea')}
          searchLabel={t('home.areaSearchLabel')}
          levels={['district', 'palika']}
          within={{}}
          selectedArea={resolved.filter}
          shortcuts={
            <>
              {locateButton}
              {chosenEntity && (
                <TextButton
                  icon="close"
                  color={colors.textSecondary}
                  title={t('home.forgetArea')}
                  onPress={() => selectArea({})}
                />
              )}
            </>
          }
          onSelect={selectArea}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.betweenCards },
  invitation: { gap: spacing.betweenCards, padding: 14 },
});
