import { EMPTY_FIELDS, type PersonalContact } from '../src/personal/personalContact';

/** An invented person. The number is all zeros after its prefix, so it reaches nobody. */
export function createPersonalContact(
  name: string,
  overrides: Partial<PersonalContact> = {},
): PersonalContact {
  return { ...EMPTY_FIELDS, id: `id-${name}`, name, phone: '9800000000', ...overrides };
}

export function createPersonalContacts(contactCount: number) {
  return Array.from({ length: contactCount }, (_, index) =>
    createPersonalContact(`Friend ${index + 1}`),
  );
}
