import * as z from 'zod/mini';

import { normalizeTypedPhone } from '../phone/phoneNumber';

export const MAX_CONTACT_COUNT = 50;
/** How many of the first contacts Home shows. */
export const HOME_CONTACT_COUNT = 4;
export const MAX_LENGTHS = { name: 60, relation: 30, note: 200 } as const;

const PHONE_PATTERN = /^\+?\d{3,20}$/;

/** Each is the message of a failed rule, and the key of its translation. */
export type FieldErrorCode = 'nameRequired' | 'tooLong' | 'phoneRequired' | 'phoneInvalid';

/** Counts code points, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return [...text].length;
}

function createRule(
  code: FieldErrorCode,
  isValid: (value: string) => boolean,
): z.core.$ZodCheck<string> {
  return z.refine(isValid, { error: code, abort: true });
}

function createLengthRule(field: keyof typeof MAX_LENGTHS): z.core.$ZodCheck<string> {
  return createRule('tooLong', (value) => countCharacters(value) <= MAX_LENGTHS[field]);
}

const phoneSchema = z.string().check(
  z.overwrite(normalizeTypedPhone),
  createRule('phoneInvalid', (value) => value === '' || PHONE_PATTERN.test(value)),
);

/** An optional text field is the empty string when it is absent. */
export const contactFieldsSchema = z.object({
  name: z.string().check(
    z.trim(),
    // A pasted name may hold nothing but invisible direction marks.
    createRule('nameRequired', (value) => /[^\s\p{Cf}]/u.test(value)),
    createLengthRule('name'),
  ),
  relation: z.string().check(z.trim(), createLengthRule('relation')),
  phone: phoneSchema.check(createRule('phoneRequired', (value) => value !== '')),
  altPhone: phoneSchema,
  note: z.string().check(z.trim(), createLengthRule('note')),
  photoFileName: z.nullable(z.string()),
});

export type ContactFields = z.infer<typeof contactFieldsSchema>;

export type PersonalContact = ContactFields & { id: string };

export const EMPTY_FIELDS: ContactFields = {
  name: '',
  relation: '',
  phone: '',
  altPhone: '',
  note: '',
  photoFileName: null,
};
