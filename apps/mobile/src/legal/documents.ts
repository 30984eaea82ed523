import type { Language } from '../i18n/languages';
import { about } from './about';
import { disclaimer } from './disclaimer';
import { privacy } from './privacy';
import { terms } from './terms';
import type { DocumentId, TextDocument } from './types';

export const DOCUMENTS: Record<DocumentId, Record<Language, TextDocument>> = {
  privacy,
  terms,
  about,
  disclaimer,
};
