import { Fragment, type ReactElement } from 'react';

import { AREA_BADGES } from '../../components/filters/areaBadges';
import { Card, RowGroup } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { GroupLabel } from '../../components/ui/Section';
import type { Area, NamedEntity, PalikaType, WithContactCount } from '../../directory/types';
import {
  useContactCount,
  useDistricts,
  usePalikas,
  useProvinces,
} from '../../hooks/directoryQueries';
import { useLocale } from '../../hooks/useLocale';
import type { BrowseParams } from '../../navigation/routes';

const PALIKA_TYPES: PalikaType[] = [
  'metropolitan',
  'submetropolitan',
  'municipality',
  'rural_municipality',
];

type Props = { parent: NamedEntity; area: Area; onOpen: (params: BrowseParams) => void };

export function ProvinceLevel({ onOpen }: Pick<Props, 'onOpen'>): ReactElement | null {
  const { t } = useLocale();
  const provinces = useProvinces();
  const nationwideCount = useContactCount({ isNationwide: true });
  if (!provinces) return null;
  return (
    <>
      <Card>
        <LinkRow
          icon="phone-in-talk"
          tone="red"
          title={t('area.nationwide')}
          subtitle={t('browse.nationwideDetail')}
          contactCount={nationwideCount}
          onPress={() => onOpen({ filter: { isNationwide: true } })}
        />
      </Card>
      <AreaGroup
        level="province"
        entities={provinces}
        onSelect={(provinceId) => onOpen({ filter: { provinceId } })}
      />
    </>
  );
}

export function DistrictLevel({ parent, area, onOpen }: Props): ReactElement | null {
  const { sortByName } = useLocale();
  const districts = useDistricts(parent.id);
  if (!districts) return null;
  return (
    <>
      <WholeAreaRow
        level="province"
        parent={parent}
        area={area}
        childAreas={districts}
        onOpen={onOpen}
      />
      <AreaGroup
        level="district"
        entities={sortByName(districts, (district) => district)}
        onSelect={(districtId) => onOpen({ filter: { ...area, districtId } })}
      />
    </>
  );
}

export function PalikaLevel({ parent, area, onOpen }: Props): ReactElement | null {
  const { t, getName, getOtherName, sortByName } = useLocale();
  const palikas = usePalikas(parent.id);
  if (!palikas) return null;
  const groups = PALIKA_TYPES.map((type) => ({
    type,
    members: palikas.filter((palika) => palika.type === type),
  })).filter(({ members }) => members.length > 0);
  return (
    <>
      <WholeAreaRow
        level="district"
        parent={parent}
        area={area}
        childAreas={palikas}
        onOpen={onOpen}
      />
      {groups.map(({ type, members }) => (
        <Fragment key={type}>
          <GroupLabel title={t(`area.palikaType.${type}`, { count: members.length })} />
          <RowGroup>
            {sortByName(members, (palika) => palika).map((palika) => (
              <LinkRow
                key={palika.id}
                {...AREA_BADGES[type]}
                title={getName(palika)}
                subtitle={`${getOtherName(palika)} · ${t('area.wardCount', { count: palika.wardCount })}`}
                contactCount={palika.contactCount}
                onPress={() => onOpen({ filter: { ...area, palikaId: palika.id } })}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}

type GroupProps = {
  level: 'province' | 'district';
  entities: WithContactCount<NamedEntity>[];
  onSelect: (id: string) => void;
};

function AreaGroup({ level, entities, onSelect }: GroupProps): ReactElement {
  const { t, getName, getOtherName } = useLocale();
  return (
    <>
      <GroupLabel title={t(`browse.group.${level}`)} />
      <RowGroup>
        {entities.map((entity) => (
          <LinkRow
            key={entity.id}
            {...AREA_BADGES[level]}
            title={getName(entity)}
            subtitle={getOtherName(entity)}
            contactCount={entity.contactCount}
            onPress={() => onSelect(entity.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

type WholeAreaProps = Props & {
  level: 'province' | 'district';
  childAreas: WithContactCount<NamedEntity>[];
};

/** Reaches the contacts that belong to an area itself and to none of the areas inside it. */
function WholeAreaRow({
  level,
  parent,
  area,
  childAreas,
  onOpen,
}: WholeAreaProps): ReactElement | null {
  const { t, getName } = useLocale();
  const totalCount = useContactCount(area);
  if (totalCount === undefined) return null;
  const ownCount = childAreas.reduce((count, child) => count - child.contactCount, totalCount);
  return (
    <Card>
      <LinkRow
        icon="map-outline"
        title={t('browse.allOf', { name: getName(parent) })}
        subtitle={ownCount > 0 ? t(`browse.includes.${level}`, { count: ownCount }) : undefined}
        contactCount={totalCount}
        onPress={() => onOpen({ filter: area, isWholeArea: true })}
      />
    </Card>
  );
}
