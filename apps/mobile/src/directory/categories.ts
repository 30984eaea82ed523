import type { SqlExecutor } from '../storage/database';
import { buildFilterCondition } from './contactSql';
import type { Category, ContactFilter, WithContactCount } from './types';

/** Lists every category with its number of contacts in `filter`'s area, which may be 0. */
export function listCategories(
  database: SqlExecutor,
  filter: ContactFilter,
): Promise<WithContactCount<Category>[]> {
  const condition = buildFilterCondition({ ...filter, categoryId: undefined });
  return database.getAll(
    `SELECT id, name, name_ne AS nameNe, icon,
            (SELECT count(*) FROM contacts
             WHERE ${condition.sql} AND contacts.category_id = categories.id) AS contactCount
     FROM categories ORDER BY sort_order, name`,
    condition.parameters,
  );
}

export async function getCategory(
  database: SqlExecutor,
  categoryId: string,
): Promise<Category | undefined> {
  const [category] = await database.getAll<Category>(
    'SELECT id, name, name_ne AS nameNe, icon FROM categories WHERE id = ?',
    [categoryId],
  );
  return category;
}
