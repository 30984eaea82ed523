import {
  buildFilterCondition,
  joinSql,
  LIST_ORDER,
  NO_CONDITION,
  SUMMARY_COLUMNS,
  SUMMARY_JOINS,
  toContactSummary,
  type SqlCondition,
  type SummaryRow,
} from '../directory/contactSql';
import type { ContactFilter, ContactSummary, Page } from '../directory/types';
import type { SqlExecutor } from '../storage/database';
import type { SearchPlan } from './planSearch';
import { buildScore, PHONE_DIGITS } from './scoreSql';
import { buildMatchExpression } from './terms';

export type Matches = { contacts: ContactSummary[]; totalCount: number };

/** Fewer digits occur inside too many numbers, so they must start one. */
const MIN_INNER_DIGIT_COUNT = 4;

/** A page of the matches of `plan` inside `filter`, or null if it has none even without `filter`. */
export async function runPlan(
  database: SqlExecutor,
  plan: SearchPlan,
  filter: ContactFilter,
  page: Page,
): Promise<Matches | null> {
  const contacts = await listMatches(database, plan, filter, page);
  // Most queries fit on one page, which then gives their count.
  if (contacts.length > 0 && contacts.length < page.limit) {
    return { contacts, totalCount: page.offset + contacts.length };
  }
  const condition = buildFilterCondition(filter);
  const isFirstUnfilteredPage = page.offset === 0 && condition.sql === NO_CONDITION;
  if (contacts.length < page.limit && isFirstUnfilteredPage) return null;
  const source = buildSource(plan, { isScored: false });
  const [counts] = await database.getAll<{ totalCount: number; unfilteredCount: number }>(
    `SELECT count(*) FILTER (WHERE ${condition.sql}) AS totalCount, count(*) AS unfilteredCount
     FROM ${source.sql}`,
    [...condition.parameters, ...source.parameters],
  );
  return counts.unfilteredCount > 0 ? { contacts, totalCount: counts.totalCount } : null;
}

/** The best score in the first of `plans` that matches any contact, or null if none does. */
export async function findBestScore(
  database: SqlExecutor,
  plans: SearchPlan[],
): Promise<number | null> {
  for (const plan of plans) {
    const score = buildScore(plan);
    const source = buildSource(plan, { isScored: true });
    const [{ bestScore }] = await database.getAll<{ bestScore: number | null }>(
      `SELECT max(${score.sql}) AS bestScore FROM ${source.sql}`,
      [...score.parameters, ...source.parameters],
    );
    if (bestScore !== null) return bestScore;
  }
  return null;
}

async function listMatches(
  database: SqlExecutor,
  plan: SearchPlan,
  filter: ContactFilter,
  page: Page,
): Promise<ContactSummary[]> {
  const score = buildScore(plan);
  const source = buildSource(plan, { isScored: true });
  const condition = buildFilterCondition(filter);
  // The subquery picks the page first, so that only its rows are joined.
  const rows = await database.getAll<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM (
       SELECT contacts.row_id, ${score.sql} AS score FROM ${source.sql} AND ${condition.sql}
       ORDER BY score DESC, ${LIST_ORDER} LIMIT ? OFFSET ?
     ) page CROSS JOIN contacts USING (row_id) ${SUMMARY_JOINS}
     ORDER BY score DESC, ${LIST_ORDER}`,
    [...score.parameters, ...source.parameters, ...condition.parameters, page.limit, page.offset],
  );
  return rows.map(toContactSummary);
}

/** The tables and the `WHERE` clause that select the contacts of `plan`. */
function buildSource(plan: SearchPlan, { isScored }: { isScored: boolean }): SqlCondition {
  const conditions = [buildFilterCondition({ provinceId: plan.provinceId ?? undefined })];
  let tables = 'contacts';
  if (plan.patternsByWord.length > 0) {
    const expression = buildMatchExpression(plan.patternsByWord);
    // CROSS JOIN fixes the order: a MATCH for each row of a filter would be far slower.
    tables = `search_index CROSS JOIN contacts ON contacts.row_id = search_index.rowid`;
    if (isScored) tables += ' CROSS JOIN search_names USING (row_id)';
    conditions.push({
      sql: 'search_index MATCH ?',
      parameters: [plan.isNameOnly ? `name : (${expression})` : expression],
    });
  }
  if (plan.categoryIds.length > 0) {
    conditions.push({
      sql: `contacts.category_id IN (${plan.categoryIds.map(() => '?').join(', ')})`,
      parameters: plan.categoryIds,
    });
  }
  if (plan.neighborPalikaIds.length > 0) {
    conditions.push({
      sql: `contacts.district_id IN (
              SELECT district_id FROM palikas WHERE id IN (SELECT value FROM json_each(?)))`,
      parameters: [JSON.stringify(plan.neighborPalikaIds)],
    });
  }
  if (plan.phoneDigits) {
    const digits = plan.phoneDigits;
    conditions.push({
      sql: `instr(${PHONE_DIGITS}, ?)`,
      parameters: [digits.length < MIN_INNER_DIGIT_COUNT ? `"${digits}` : digits],
    });
  }
  const { sql, parameters } = joinSql(conditions, ' AND ');
  return { sql: `${tables} WHERE ${sql}`, parameters };
}
