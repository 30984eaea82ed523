import type { SqlExecutor } from '../storage/database';
import {
  buildFilterCondition,
  LIST_ORDER,
  SUMMARY_COLUMNS,
  SUMMARY_JOINS,
  toContactSummary,
  type SummaryRow,
} from './contactSql';
import type { ContactDetail, ContactFilter, ContactSummary, Page, SourceType } from './types';

type DetailRow = SummaryRow &
  Pick<ContactDetail, 'wardNo' | 'email' | 'website' | 'address' | 'lastCheckedAt'> & {
    phones: string;
    isNational: number;
    sourceName: string;
    sourceType: SourceType;
    sourceUrl: string | null;
  };

export async function listNationalContacts(database: SqlExecutor): Promise<ContactSummary[]> {
  const rows = await database.getAll<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM contacts ${SUMMARY_JOINS}
     WHERE contacts.is_national ORDER BY contacts.priority, contacts.name`,
  );
  return rows.map(toContactSummary);
}

export async function listContacts(
  database: SqlExecutor,
  filter: ContactFilter,
  page: Page,
): Promise<ContactSummary[]> {
  const condition = buildFilterCondition(filter);
  // The subquery picks the page first, so that only its rows are joined.
  const rows = await database.getAll<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM contacts ${SUMMARY_JOINS}
     WHERE contacts.row_id IN (
       SELECT row_id FROM contacts WHERE ${condition.sql} ORDER BY ${LIST_ORDER} LIMIT ? OFFSET ?
     )
     ORDER BY ${LIST_ORDER}`,
    [...condition.parameters, page.limit, page.offset],
  );
  return rows.map(toContactSummary);
}

export async function countContacts(database: SqlExecutor, filter: ContactFilter): Promise<number> {
  const condition = buildFilterCondition(filter);
  const [row] = await database.getAll<{ contactCount: number }>(
    `SELECT count(*) AS contactCount FROM contacts WHERE ${condition.sql}`,
    condition.parameters,
  );
  return row.contactCount;
}

export async function getContact(
  database: SqlExecutor,
  contactId: string,
): Promise<ContactDetail | null> {
  const [row] = await database.getAll<DetailRow>(
    `SELECT ${SUMMARY_COLUMNS}, contacts.ward_no AS wardNo, contacts.phones, contacts.email,
            contacts.website, contacts.address, contacts.last_checked_at AS lastCheckedAt,
            contacts.is_national AS isNational,
            sources.name AS sourceName, sources.type AS sourceType, sources.url AS sourceUrl
     FROM contacts ${SUMMARY_JOINS} JOIN sources ON sources.id = contacts.source_id
     WHERE contacts.id = ?`,
    [contactId],
  );
  if (!row) return null;
  return {
    ...toContactSummary(row),
    wardNo: row.wardNo,
    phones: JSON.parse(row.phones) as string[],
    email: row.email,
    website: row.website,
    address: row.address,
    lastCheckedAt: row.lastCheckedAt,
    isNational: row.isNational === 1,
    source: { name: row.sourceName, type: row.sourceType, url: row.sourceUrl },
  };
}
