import { isNumber } from './splitWords';
import type { SearchPlan } from './planSearch';

/**
 * For a query that is only a category and a palika or village, the plan that lists that category in
 * the district around it: "ghandruk hospital" then finds the hospitals of Kaski. Otherwise null.
 */
export function widenPlan(plan: SearchPlan): SearchPlan | null {
  const { categoryIds, labels, phoneDigits, words } = plan;
  if (categoryIds.length === 0 || phoneDigits || words.some(isNumber)) return null;
  const namesOnePalika = labels.every(
    ({ kind, end }) => kind === 'palika' && end === labels[0].end,
  );
  if (labels.length === 0 || !namesOnePalika) return null;
  const literalLabels = labels.filter(({ quality }) => quality === 'literal');
  const palikaIds = (literalLabels.length > 0 ? literalLabels : labels).map(({ id }) => id);
  return { ...plan, patternsByWord: [], labels: [], neighborPalikaIds: palikaIds };
}
