import type { SqlExecutor } from '../storage/database';
import {
  LAST_RESORT_PRIORITY,
  SUMMARY_COLUMNS,
  SUMMARY_JOINS,
  toContactSummary,
  type SummaryRow,
} from './contactSql';
import type { Area, ContactSummary } from './types';

export const AREA_CATEGORY_IDS = ['police', 'hospital', 'ambulance', 'fire'] as const;

export type AreaCategoryId = (typeof AREA_CATEGORY_IDS)[number];

export type AreaContact = { contact: ContactSummary; level: 'palika' | 'district' };

/** The best contact to call in each category that has one: in the palika, else in its district. */
export async function findAreaContacts(database: SqlExecutor, area: Area): Promise<AreaContact[]> {
  const rows = await database.getAll<SummaryRow & { isInPalika: number }>(
    `WITH candidates AS (
       SELECT *, coalesce(palika_id = ?, FALSE) AS isInPalika FROM contacts
       WHERE district_id = ? AND category_id IN (SELECT value FROM json_each(?))
         AND verification_status <> 'outdated' AND priority < ? AND phones <> '[]'
     ), ranked AS (
       SELECT *, row_number() OVER (
         PARTITION BY category_id
         ORDER BY isInPalika DESC, priority, verification_status <> 'verified', name
       ) AS rank FROM candidates
     )
     SELECT ${SUMMARY_COLUMNS}, isInPalika FROM ranked AS contacts ${SUMMARY_JOINS} WHERE rank = 1`,
    [
      area.palikaId ?? null,
      area.districtId ?? null,
      JSON.stringify(AREA_CATEGORY_IDS),
      LAST_RESORT_PRIORITY,
    ],
  );
  return rows.map((row) => ({
    contact: toContactSummary(row),
    level: row.isInPalika ? 'palika' : 'district',
  }));
}
