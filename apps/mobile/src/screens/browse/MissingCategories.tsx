import type { ReactElement } from 'react';

import { NationalNumberRow } from '../../components/contacts/NationalNumberRow';
import { RowGroup } from '../../components/ui/Card';
import { toIconName } from '../../components/ui/Icon';
import { LinkRow } from '../../components/ui/LinkRow';
import { SectionTitle } from '../../components/ui/Section';
import { EMERGENCY_CATEGORY_IDS } from '../../directory/emergencyNumbers';
import { getParentArea } from '../../directory/filters';
import type { Area, Category, NamedEntity, WithContactCount } from '../../directory/types';
import { useCategories } from '../../hooks/directoryQueries';
import { useLocale } from '../../hooks/useLocale';
import type { BrowseParams } from '../../navigation/routes';
import { getCategoryTone } from '../../theme';

type Props = {
  district: NamedEntity;
  area: Area;
  localCategories: WithContactCount<Category>[];
  onOpen: (params: BrowseParams) => void;
};

function hasContacts(categories: WithContactCount<Category>[], categoryId: string): boolean {
  return categories.some(({ id, contactCount }) => id === categoryId && contactCount > 0);
}

/** Where to turn for the categories that `area` lacks: its district, then the national numbers. */
export function MissingCategories({
  district,
  area,
  localCategories,
  onOpen,
}: Props): ReactElement | null {
  const { t, getName } = useLocale();
  const districtArea = getParentArea(area, 'palika');
  const districtCategories = useCategories(districtArea);
  if (!districtCategories) return null;
  const elsewhere = districtCategories.filter(
    ({ id, contactCount }) => contactCount > 0 && !hasContacts(localCategories, id),
  );
  const nationalIds = EMERGENCY_CATEGORY_IDS.filter((id) => !hasContacts(districtCategories, id));
  return (
    <>
      {nationalIds.length > 0 && (
        <>
          <SectionTitle title={t('browse.nationalNumbers')} />
          <RowGroup>
            {nationalIds.map((id) => (
              <NationalNumberRow key={id} missingCategoryId={id} />
            ))}
          </RowGroup>
        </>
      )}
      {elsewhere.length > 0 && (
        <>
          <SectionTitle title={t('browse.elsewhere', { name: getName(district) })} />
          <RowGroup>
            {elsewhere.map((category) => (
              <LinkRow
                key={category.id}
                icon={toIconName(category.icon)}
                tone={getCategoryTone(category.id)}
                title={getName(category)}
                contactCount={category.contactCount}
                onPress={() => onOpen({ filter: { ...districtArea, categoryId: category.id } })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
