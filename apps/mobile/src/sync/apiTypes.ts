import type { components } from './api.generated';

type Schemas = components['schemas'];

export type DatasetMeta = Schemas['DatasetMeta'];
export type DatasetChanges = Schemas['DatasetChanges'];
export type TableName = Exclude<keyof DatasetChanges, 'meta' | 'baseVersion'>;
export type ProvinceRecord = Schemas['Province'];
export type DistrictRecord = Schemas['District'];
export type PalikaRecord = Schemas['Palika'];
export type CategoryRecord = Schemas['Category'];
export type SourceRecord = Schemas['Source'];
export type ContactRecord = Schemas['PublicContact'];
