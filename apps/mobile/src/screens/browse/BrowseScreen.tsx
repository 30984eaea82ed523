import type { ReactElement } from 'react';

import { LocationStatus } from '../../components/location/LocationStatus';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { getNarrowestEntity } from '../../directory/areas';
import type { ContactFilter } from '../../directory/types';
import { useResolvedFilter } from '../../hooks/directoryQueries';
import { useLocale } from '../../hooks/useLocale';
import { useLocator } from '../../hooks/useLocator';
import type { BrowseParams, ScreenProps } from '../../navigation/routes';
import { DistrictLevel, PalikaLevel, ProvinceLevel } from './AreaLevels';
import { Breadcrumbs } from './Breadcrumbs';
import { CategoryLevel } from './CategoryLevel';
import { ContactLevel } from './ContactLevel';

/** One level of Browse. A row pushes the next level; a chip or a lookup changes this one. */
export function BrowseScreen({ navigation, route }: ScreenProps<'Browse'>): ReactElement | null {
  const { t, getName } = useLocale();
  const resolved = useResolvedFilter(route.params.filter);
  const locator = useLocator((area) => navigation.replaceParams({ filter: area }));
  if (!resolved) return null;
  const { filter, province, district, palika, category } = resolved;
  const areaEntity = getNarrowestEntity(resolved);
  const areaName = areaEntity
    ? getName(areaEntity)
    : t(filter.isNationwide ? 'area.nationwide' : 'area.nepal');

  function openLevel(params: BrowseParams): void {
    // The second tap of a double tap finds this screen already covered.
    if (navigation.isFocused()) navigation.push('Browse', params);
  }

  function changeFilter(nextFilter: ContactFilter): void {
    locator.reset();
    navigation.replaceParams({ filter: nextFilter });
  }

  const breadcrumbs = <Breadcrumbs resolved={resolved} onChange={changeFilter} />;
  if (category) {
    return (
      <ContactLevel
        resolved={resolved}
        title={getName(category)}
        areaName={areaName}
        breadcrumbs={breadcrumbs}
        onChangeFilter={changeFilter}
      />
    );
  }

  const showsCategories = Boolean(palika || filter.isNationwide || route.params.isWholeArea);

  function renderLevel(): ReactElement | undefined {
    if (showsCategories)
      return (
        resolved && <CategoryLevel resolved={resolved} areaName={areaName} onOpen={openLevel} />
      );
    if (district) return <PalikaLevel parent={district} area={filter} onOpen={openLevel} />;
    if (province) return <DistrictLevel parent={province} area={filter} onOpen={openLevel} />;
    return <ProvinceLevel onOpen={openLevel} />;
  }

  return (
    <Screen
      header={<Header title={areaEntity || filter.isNationwide ? areaName : t('browse.title')} />}
    >
      {/* The key returns the scroll position to the top when the area changes. */}
      <ScrollContent key={areaEntity?.id}>
        {breadcrumbs}
        {!showsCategories && locator.state.status !== 'locating' && (
          <Button
            variant="tonal"
            icon="crosshairs-gps"
            title={t('location.use')}
            onPress={locator.locate}
          />
        )}
        <LocationStatus locator={locator} />
        {renderLevel()}
      </ScrollContent>
    </Screen>
  );
}
