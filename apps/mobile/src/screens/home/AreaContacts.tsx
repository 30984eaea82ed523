import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ContactRow } from '../../components/contacts/ContactRow';
import { NationalNumberRow } from '../../components/contacts/NationalNumberRow';
import { RowGroup } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { AREA_CATEGORY_IDS, type AreaContact } from '../../directory/areaContacts';
import { useAreaContacts, type ResolvedFilter } from '../../hooks/directoryQueries';
import { useLocale } from '../../hooks/useLocale';

type Props = { resolved: ResolvedFilter; areaName: string };

export function AreaContacts({ resolved, areaName }: Props): ReactElement | null {
  const navigation = useNavigation();
  const { t, getName, joinNames } = useLocale();
  const areaContacts = useAreaContacts(resolved.filter);
  if (!areaContacts) return null;

  function describeContact({ contact, level }: AreaContact): string {
    const areaLabel = t(`area.in.${level}`, { name: joinNames(contact[level]) });
    return `${getName(contact.category)} · ${areaLabel}`;
  }

  return (
    <RowGroup>
      {AREA_CATEGORY_IDS.map((categoryId) => {
        const match = areaContacts.find(({ contact }) => contact.category.id === categoryId);
        return match ? (
          <ContactRow key={categoryId} contact={match.contact} subtitle={describeContact(match)} />
        ) : (
          <NationalNumberRow key={categoryId} missingCategoryId={categoryId} />
        );
      })}
      <LinkRow
        icon="view-grid-outline"
        title={t('home.allInArea', { name: areaName })}
        onPress={() =>
          navigation.navigate('Browse', { filter: resolved.filter, isWholeArea: true })
        }
      />
    </RowGroup>
  );
}
