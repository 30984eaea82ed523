import type { BilingualName, ContactSummary } from './types';

export const EMERGENCY_CATEGORY_IDS = ['police', 'fire', 'ambulance'] as const;

export type EmergencyCategoryId = (typeof EMERGENCY_CATEGORY_IDS)[number];

export type EmergencyNumber = BilingualName & {
  categoryId: EmergencyCategoryId;
  icon: string;
  phone: string;
};

const MEDICAL_CATEGORY_IDS = [
  'ambulance',
  'hospital',
  'health_post',
  'health_helpline',
  'blood_bank',
];

export function isEmergencyCategory(categoryId: string): categoryId is EmergencyCategoryId {
  return EMERGENCY_CATEGORY_IDS.some((emergencyId) => emergencyId === categoryId);
}

/** The first police, fire and ambulance number of `nationalContacts`, which are in priority order. */
export function selectEmergencyNumbers(nationalContacts: ContactSummary[]): EmergencyNumber[] {
  return EMERGENCY_CATEGORY_IDS.flatMap((categoryId) => {
    const contact = nationalContacts.find(({ category }) => category.id === categoryId);
    if (!contact?.primaryPhone) return [];
    const { name, nameNe, category, primaryPhone } = contact;
    return { name, nameNe, categoryId, icon: category.icon, phone: primaryPhone };
  });
}

/** Whether `contacts` is empty, or leads with a local police, fire or ambulance number. */
export function lacksNationalNumber(contacts: ContactSummary[]): boolean {
  const first = contacts.at(0);
  return !first || (isEmergencyCategory(first.category.id) && first.province !== null);
}

/** The national number to offer in place of a contact of `categoryId`. */
export function findFallbackNumber(
  numbers: EmergencyNumber[],
  categoryId: string,
): EmergencyNumber | undefined {
  const fallbackId = getFallbackCategoryId(categoryId);
  return numbers.find((number) => number.categoryId === fallbackId);
}

function getFallbackCategoryId(categoryId: string): EmergencyCategoryId {
  if (MEDICAL_CATEGORY_IDS.includes(categoryId)) return 'ambulance';
  return categoryId === 'fire' ? 'fire' : 'police';
}
