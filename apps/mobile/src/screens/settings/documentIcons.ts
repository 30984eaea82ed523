import type { IconName } from '../../components/ui/Icon';
import type { DocumentId } from '../../legal/types';

export const DOCUMENT_ICONS: Record<DocumentId | 'sources', IconName> = {
  sources: 'book-open-variant',
  privacy: 'shield-lock-outline',
  terms: 'file-document-outline',
  about: 'information-outline',
  disclaimer: 'alert-circle-outline',
};
