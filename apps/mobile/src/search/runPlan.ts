import {
  buildFilterCondition,
  LIST_ORDER,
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

export type MatchCounts = { totalCount: number; unfilteredCount: number };

/** Fewer digits occur inside too many numbers, so they must start one. */
const MIN_INNER_DIGIT_COUNT = 4;

export async function countMatches(
  database: SqlExecutor,
  plan: SearchPlan,
  filter: ContactFilter,
): Promise<MatchCounts> {
  const source = buildSource(plan);
  const condition = buildFilterCondition(filter);
  const [counts] = await database.getAll<MatchCounts>(
    `SELECT count(*) FILTER (WHERE ${condition.sql}) AS totalCount, count(*) AS unfilteredCount
     FROM ${source.sql}`,
    [...condition.parameters, ...source.parameters],
  );
  return counts;
}

export async function listMatches(
  database: SqlExecutor,
  plan: SearchPlan,
  filter: ContactFilter,
  page: Page,
): Promise<ContactSummary[]> {
  const score = buildScore(plan);
  const source = buildSource(plan);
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
function buildSource(plan: SearchPlan): SqlCondition {
  const conditions: SqlCondition[] = [];
  let tables = 'contacts';
  if (plan.requiredWords.length > 0) {
    const expression = buildMatchExpression(plan.requiredWords);
    // CROSS JOIN fixes the order: a MATCH for each row of a filter would be far slower.
    tables = `search_index CROSS JOIN contacts ON contacts.row_id = search_index.rowid
              LEFT JOIN search_names ON search_names.row_id = contacts.row_id`;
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
  if (plan.phoneDigits) {
    const digits = plan.phoneDigits;
    conditions.push({
      sql: `instr(${PHONE_DIGITS}, ?)`,
      parameters: [digits.length < MIN_INNER_DIGIT_COUNT ? `"${digits}` : digits],
    });
  }
  return {
    sql: `${tables} WHERE ${conditions.map((condition) => condition.sql).join(' AND ')}`,
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}
