import type { SqlValue } from '../storage/database';
import type { BilingualName, ContactFilter, ContactSummary, VerificationStatus } from './types';

export type SqlCondition = { sql: string; parameters: SqlValue[] };

export type SummaryRow = {
  id: string;
  name: string;
  nameNe: string | null;
  categoryId: string;
  categoryName: string;
  categoryNameNe: string;
  categoryIcon: string;
  provinceName: string | null;
  provinceNameNe: string | null;
  districtName: string | null;
  districtNameNe: string | null;
  palikaName: string | null;
  palikaNameNe: string | null;
  primaryPhone: string | null;
  verificationStatus: VerificationStatus;
};

/** In every category, this priority marks a contact that is not the one to call first. */
export const LAST_RESORT_PRIORITY = 300;

/** The columns of a `SummaryRow`, for a query on `contacts` with `SUMMARY_JOINS`. */
export const SUMMARY_COLUMNS = `
  contacts.id, contacts.name, contacts.name_ne AS nameNe,
  categories.id AS categoryId, categories.name AS categoryName,
  categories.name_ne AS categoryNameNe, categories.icon AS categoryIcon,
  provinces.name AS provinceName, provinces.name_ne AS provinceNameNe,
  districts.name AS districtName, districts.name_ne AS districtNameNe,
  palikas.name AS palikaName, palikas.name_ne AS palikaNameNe,
  contacts.phones ->> 0 AS primaryPhone, contacts.verification_status AS verificationStatus`;

export const SUMMARY_JOINS = `
  LEFT JOIN categories ON categories.id = contacts.category_id
  LEFT JOIN provinces ON provinces.id = contacts.province_id
  LEFT JOIN districts ON districts.id = contacts.district_id
  LEFT JOIN palikas ON palikas.id = contacts.palika_id`;

/** Ward offices sort by palika and ward number, because by name ward 10 would precede ward 2. */
export const LIST_ORDER = `
  contacts.verification_status = 'outdated', contacts.priority,
  iif(contacts.category_id = 'ward_office', printf('%s %03d', contacts.palika_id, contacts.ward_no), ''),
  contacts.name, contacts.id`;

/** The SQL of the condition that keeps every row. */
export const NO_CONDITION = 'TRUE';

export function joinSql(parts: SqlCondition[], separator: string): SqlCondition {
  return {
    sql: parts.map((part) => part.sql).join(separator),
    parameters: parts.flatMap((part) => part.parameters),
  };
}

/** The `WHERE` condition on `contacts` for `filter`. The narrowest area implies the wider ones. */
export function buildFilterCondition(filter: ContactFilter): SqlCondition {
  const area = buildAreaCondition(filter);
  if (!filter.categoryId) return area;
  return {
    sql: `${area.sql} AND contacts.category_id = ?`,
    parameters: [...area.parameters, filter.categoryId],
  };
}

function buildAreaCondition(filter: ContactFilter): SqlCondition {
  if (filter.palikaId) return { sql: 'contacts.palika_id = ?', parameters: [filter.palikaId] };
  if (filter.districtId)
    return { sql: 'contacts.district_id = ?', parameters: [filter.districtId] };
  if (filter.provinceId)
    return { sql: 'contacts.province_id = ?', parameters: [filter.provinceId] };
  return {
    sql: filter.isNationwide ? 'contacts.province_id IS NULL' : NO_CONDITION,
    parameters: [],
  };
}

export function toContactSummary(row: SummaryRow): ContactSummary {
  return {
    id: row.id,
    name: row.name,
    nameNe: row.nameNe,
    category: {
      id: row.categoryId,
      name: row.categoryName,
      nameNe: row.categoryNameNe,
      icon: row.categoryIcon,
    },
    province: toBilingualName(row.provinceName, row.provinceNameNe),
    district: toBilingualName(row.districtName, row.districtNameNe),
    palika: toBilingualName(row.palikaName, row.palikaNameNe),
    primaryPhone: row.primaryPhone,
    verificationStatus: row.verificationStatus,
  };
}

function toBilingualName(name: string | null, nameNe: string | null): BilingualName | null {
  return name === null ? null : { name, nameNe };
}
