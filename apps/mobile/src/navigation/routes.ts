import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ContactFilter } from '../directory/types';
import type { DocumentId } from '../legal/types';

export type BrowseParams = {
  filter: ContactFilter;
  /** Shows the categories of a whole province or district, and not the areas inside it. */
  isWholeArea?: boolean;
};

export type RootStackParams = {
  Notice: undefined;
  Home: undefined;
  Search: undefined;
  Browse: BrowseParams;
  Contact: { contactId: string };
  PersonalContacts: undefined;
  /** Without `contactId`, the form adds a contact. */
  PersonalContactForm: { contactId?: string };
  Settings: undefined;
  Sources: undefined;
  Document: { documentId: DocumentId };
};

export type ScreenProps<Route extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Route
>;

declare global {
  // React Navigation types `useNavigation` through this namespace and interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
