import type { ContactRecord, DatasetChanges } from '../src/sync/apiTypes';

/** A contact for fixtures. Its number is all zeros after the area code, so it reaches nobody. */
export function createContact(overrides: Partial<ContactRecord> & { id: string }): ContactRecord {
  return {
    name: overrides.id,
    categoryId: 'hospital',
    phones: ['01-0000000'],
    sourceId: 'fixture',
    verificationStatus: 'verified',
    lastCheckedAt: '2026-12-01',
    isNational: false,
    priority: 200,
    deleted: false,
    ...overrides,
  };
}

export const KASKI = { provinceId: '4', districtId: '405' };
export const HUMLA = { provinceId: '6', districtId: '603' };
export const POKHARA = { ...KASKI, palikaId: '40504' };
export const ANNAPURNA = { ...KASKI, palikaId: '40503' };

const NATIONAL_CONTACTS = [
  createContact({
    id: 'police',
    name: 'Police',
    nameNe: 'प्रहरी',
    categoryId: 'police',
    phones: ['100'],
    isNational: true,
    priority: 1,
  }),
  createContact({
    id: 'fire',
    name: 'Fire',
    nameNe: 'दमकल',
    categoryId: 'fire',
    phones: ['101'],
    isNational: true,
    priority: 2,
  }),
  createContact({
    id: 'ambulance',
    name: 'Ambulance',
    nameNe: 'एम्बुलेन्स',
    categoryId: 'ambulance',
    phones: ['102'],
    isNational: true,
    priority: 3,
  }),
];

/** A whole dataset: one province, one district, two palikas, `NATIONAL_CONTACTS` and `contacts`. */
export function createDataset(contacts: ContactRecord[] = [], version = 1): DatasetChanges {
  const allContacts = [...NATIONAL_CONTACTS, ...contacts];
  const common = { aliases: [], deleted: false };
  return {
    meta: {
      version,
      publishedAt: new Date(Date.UTC(2027, 0, version)).toISOString().replace('.000', ''),
      contactCount: allContacts.length,
    },
    baseVersion: 0,
    provinces: [{ ...common, id: '4', name: 'Gandaki', nameNe: 'गण्डकी' }],
    districts: [{ ...common, id: '405', provinceId: '4', name: 'Kaski', nameNe: 'कास्की' }],
    palikas: [
      {
        ...common,
        id: '40503',
        districtId: '405',
        name: 'Annapurna',
        nameNe: 'अन्नपूर्ण',
        type: 'rural_municipality',
        wardCount: 11,
        localities: ['Ghandruk'],
      },
      {
        ...common,
        id: '40504',
        districtId: '405',
        name: 'Pokhara',
        nameNe: 'पोखरा',
        type: 'metropolitan',
        wardCount: 33,
        localities: [],
      },
    ],
    categories: [
      {
        ...common,
        id: 'police',
        name: 'Police',
        nameNe: 'प्रहरी',
        icon: 'police-badge',
        sortOrder: 10,
      },
      { ...common, id: 'fire', name: 'Fire', nameNe: 'दमकल', icon: 'fire-truck', sortOrder: 20 },
      {
        ...common,
        id: 'ambulance',
        name: 'Ambulance',
        nameNe: 'एम्बुलेन्स',
        icon: 'ambulance',
        sortOrder: 30,
      },
      {
        ...common,
        id: 'hospital',
        name: 'Hospital',
        nameNe: 'अस्पताल',
        icon: 'hospital-building',
        sortOrder: 40,
      },
    ],
    sources: [
      {
        id: 'fixture',
        name: 'Fixture source',
        type: 'other',
        isOfficialIndex: false,
        deleted: false,
      },
    ],
    contacts: allContacts,
  };
}
