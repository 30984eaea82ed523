import type { ContactRecord, PalikaRecord, SourceRecord } from '../sync/apiTypes';

export type PalikaType = PalikaRecord['type'];
export type SourceType = SourceRecord['type'];
export type VerificationStatus = ContactRecord['verificationStatus'];

export type BilingualName = { name: string; nameNe: string | null };
export type NamedEntity = BilingualName & { id: string };
export type Palika = NamedEntity & { type: PalikaType; wardCount: number };
export type Category = NamedEntity & { icon: string };
export type WithContactCount<Entity> = Entity & { contactCount: number };

export type AreaLevel = 'province' | 'district' | 'palika';

/** A level is set only together with every level above it. The empty object is all of Nepal. */
export type Area = { provinceId?: string; districtId?: string; palikaId?: string };

/** The rows that an `Area` refers to. */
export type AreaPath = { province?: NamedEntity; district?: NamedEntity; palika?: Palika };

export type ContactFilter = Area & {
  categoryId?: string;
  /** Keeps only the contacts that have no area. */
  isNationwide?: boolean;
};

export type Page = { limit: number; offset: number };

export type ContactSummary = NamedEntity & {
  category: Category;
  province: BilingualName | null;
  district: BilingualName | null;
  palika: BilingualName | null;
  primaryPhone: string | null;
  verificationStatus: VerificationStatus;
};

export type Source = {
  id: string;
  name: string;
  type: SourceType;
  url: string | null;
  copyUrl: string | null;
  license: string | null;
  isOfficialIndex: boolean;
};

export type ContactDetail = ContactSummary & {
  wardNo: number | null;
  phones: string[];
  email: string | null;
  website: string | null;
  address: string | null;
  /** A calendar date, `YYYY-MM-DD`. */
  lastCheckedAt: string;
  isNational: boolean;
  source: Pick<Source, 'name' | 'type' | 'url'>;
};
