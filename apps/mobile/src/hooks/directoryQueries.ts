import { findAreaContacts, type AreaContact } from '../directory/areaContacts';
import { getAreaPath, listDistricts, listPalikas, listProvinces, toArea } from '../directory/areas';
import { getCategory, listCategories } from '../directory/categories';
import { countContacts, getContact, listNationalContacts } from '../directory/contacts';
import { getDatasetMeta } from '../directory/datasetMeta';
import { listSources } from '../directory/sources';
import type {
  Area,
  AreaLevel,
  AreaPath,
  Category,
  ContactDetail,
  ContactFilter,
  ContactSummary,
  NamedEntity,
  Palika,
  Source,
  WithContactCount,
} from '../directory/types';
import { searchAreas, type AreaMatch } from '../search/searchAreas';
import type { DatasetMeta } from '../sync/apiTypes';
import { useDirectoryQuery } from './useDirectoryQuery';

type CountedList<Entity> = WithContactCount<Entity>[] | undefined;

/** A filter without the ids that a sync has removed, and the rows that it refers to. */
export type ResolvedFilter = AreaPath & { filter: ContactFilter; category?: Category };

export function useDatasetMeta(): DatasetMeta | undefined {
  return useDirectoryQuery(['meta'], getDatasetMeta);
}

export function useNationalContacts(): ContactSummary[] | undefined {
  return useDirectoryQuery(['nationalContacts'], listNationalContacts);
}

/** Null once loaded if no such contact exists. */
export function useContact(contactId: string): ContactDetail | null | undefined {
  return useDirectoryQuery(['contact', contactId], (database) => getContact(database, contactId));
}

export function useContactCount(filter: ContactFilter): number | undefined {
  return useDirectoryQuery(['contactCount', filter], (database) => countContacts(database, filter));
}

export function useAreaContacts(area: Area): AreaContact[] | undefined {
  return useDirectoryQuery(['areaContacts', area], (database) => findAreaContacts(database, area));
}

export function useProvinces(): CountedList<NamedEntity> {
  return useDirectoryQuery(['provinces'], listProvinces);
}

export function useDistricts(provinceId: string): CountedList<NamedEntity> {
  return useDirectoryQuery(['districts', provinceId], (database) =>
    listDistricts(database, provinceId),
  );
}

export function usePalikas(districtId: string): CountedList<Palika> {
  return useDirectoryQuery(['palikas', districtId], (database) =>
    listPalikas(database, districtId),
  );
}

export function useCategories(filter: ContactFilter): CountedList<Category> {
  return useDirectoryQuery(['categories', filter], (database) => listCategories(database, filter));
}

export function useSources(): CountedList<Source> {
  return useDirectoryQuery(['sources'], listSources);
}

export function useAreaMatches(request: {
  text: string;
  levels: AreaLevel[];
  within: Area;
}): AreaMatch[] | undefined {
  return useDirectoryQuery(['areaMatches', request], (database) => searchAreas(database, request));
}

export function useResolvedFilter(filter: ContactFilter): ResolvedFilter | undefined {
  return useDirectoryQuery(['resolvedFilter', filter], async (database) => {
    const path = await getAreaPath(database, filter);
    const category = filter.categoryId ? await getCategory(database, filter.categoryId) : undefined;
    return { ...path, category, filter: { ...filter, ...toArea(path), categoryId: category?.id } };
  });
}
