import * as z from 'zod/mini';

import type {
  CategoryRecord,
  ContactRecord,
  DatasetChanges,
  DatasetMeta,
  DistrictRecord,
  PalikaRecord,
  ProvinceRecord,
  SourceRecord,
} from './apiTypes';

/** Requires a schema for every field, so `tsc` fails when the API gains even an optional one. */
type ShapeOf<Fields> = { [Name in keyof Required<Fields>]: z.ZodMiniType<Fields[Name]> };

/** Requires every member of the union, so `tsc` fails when the API gains one. */
type EnumOf<Member extends string> = { [Name in Member]: Name };

const CONTACT_BATCH_SIZE = 200;

const requiredText = z.string().check(z.minLength(1));
const optionalText = z.optional(z.string());
const textList = z.array(z.string());
const timestamp = z.iso.datetime({ offset: true });
// The app hands links and phones to other apps, so no other scheme and no dial code may pass.
const optionalLink = z.optional(z.string().check(z.regex(/^https?:\/\/[^/ ].*$/i)));
const phone = z.string().check(z.regex(/^\d[\d-]*$/));

const rowShape = {
  id: requiredText,
  name: requiredText,
  updatedAt: z.optional(timestamp),
  deleted: z.boolean(),
};
const bilingualRowShape = { ...rowShape, nameNe: z.string(), aliases: textList };

const provinceSchema = z.object(bilingualRowShape satisfies ShapeOf<ProvinceRecord>);

const districtSchema = z.object({
  ...bilingualRowShape,
  provinceId: requiredText,
} satisfies ShapeOf<DistrictRecord>);

const palikaSchema = z.object({
  ...bilingualRowShape,
  districtId: requiredText,
  type: z.enum({
    metropolitan: 'metropolitan',
    submetropolitan: 'submetropolitan',
    municipality: 'municipality',
    rural_municipality: 'rural_municipality',
  } satisfies EnumOf<PalikaRecord['type']>),
  wardCount: z.int(),
  localities: textList,
} satisfies ShapeOf<PalikaRecord>);

const categorySchema = z.object({
  ...bilingualRowShape,
  icon: z.string(),
  sortOrder: z.int(),
} satisfies ShapeOf<CategoryRecord>);

const sourceSchema = z.object({
  ...rowShape,
  type: z.enum({
    official_website: 'official_website',
    government_notice: 'government_notice',
    public_directory: 'public_directory',
    other: 'other',
  } satisfies EnumOf<SourceRecord['type']>),
  url: optionalLink,
  isOfficialIndex: z.boolean(),
  copyUrl: optionalLink,
  license: optionalText,
} satisfies ShapeOf<SourceRecord>);

const contactSchema = z.object({
  ...rowShape,
  nameNe: optionalText,
  categoryId: requiredText,
  provinceId: optionalText,
  districtId: optionalText,
  palikaId: optionalText,
  wardNo: z.optional(z.int()),
  phones: z.array(phone),
  email: optionalText,
  website: optionalLink,
  address: optionalText,
  sourceId: requiredText,
  verificationStatus: z.enum({
    verified: 'verified',
    unverified: 'unverified',
    outdated: 'outdated',
  } satisfies EnumOf<ContactRecord['verificationStatus']>),
  lastCheckedAt: z.iso.date(),
  isNational: z.boolean(),
  priority: z.int(),
} satisfies ShapeOf<ContactRecord>);

const metaSchema = z.object({
  version: z.int().check(z.minimum(1)),
  publishedAt: timestamp,
  contactCount: z.int().check(z.minimum(0)),
} satisfies ShapeOf<DatasetMeta>);

const changesSchema = z.object({
  meta: metaSchema,
  baseVersion: z.int().check(z.minimum(0)),
  provinces: z.array(provinceSchema),
  districts: z.array(districtSchema),
  palikas: z.array(palikaSchema),
  categories: z.array(categorySchema),
  sources: z.array(sourceSchema),
  contacts: z.array(z.unknown()),
} satisfies ShapeOf<Omit<DatasetChanges, 'contacts'> & { contacts: unknown[] }>);

/** Throws on an invalid payload. Unknown fields are dropped, so a newer server can add some. */
export function parseDatasetMeta(payload: unknown): DatasetMeta {
  return metaSchema.parse(payload);
}

/** Like `parseDatasetMeta`. It yields between batches, so a large payload does not block a tap. */
export async function parseDatasetChanges(payload: unknown): Promise<DatasetChanges> {
  const changes = changesSchema.parse(payload);
  const contacts: ContactRecord[] = [];
  for (const contact of changes.contacts) {
    contacts.push(contactSchema.parse(contact));
    if (contacts.length % CONTACT_BATCH_SIZE === 0) {
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
  }
  return { ...changes, contacts };
}
