import type { Area, AreaLevel, ContactFilter } from './types';

export type FilterField = AreaLevel | 'category';

export const FILTER_FIELDS: FilterField[] = ['province', 'district', 'palika', 'category'];

export function hasFilter(filter: ContactFilter): boolean {
  return Object.values(filter).some(Boolean);
}

/** The part of `area` above `level`. */
export function getParentArea({ provinceId, districtId }: Area, level: AreaLevel): Area {
  if (level === 'palika') return { provinceId, districtId };
  return level === 'district' ? { provinceId } : {};
}

/** Replaces every area level of `filter`, so that they stay consistent, and keeps its category. */
export function setFilterArea(filter: ContactFilter, area: Area): ContactFilter {
  return { ...area, categoryId: filter.categoryId };
}

/** Clearing an area level also clears the levels below it. */
export function clearFilterField(filter: ContactFilter, field: FilterField): ContactFilter {
  if (field === 'category') return { ...filter, categoryId: undefined };
  return setFilterArea(filter, getParentArea(filter, field));
}

export function isInsideArea(area: Area, parent: Area): boolean {
  const idKeys = ['provinceId', 'districtId', 'palikaId'] as const;
  return idKeys.every((key) => !parent[key] || parent[key] === area[key]);
}

/** Clears the narrowest area level of `filter`. */
export function widenFilterArea(filter: ContactFilter): ContactFilter {
  if (filter.palikaId) return clearFilterField(filter, 'palika');
  return clearFilterField(filter, filter.districtId ? 'district' : 'province');
}
