import type { ReactElement } from 'react';

import { UrgentStrip } from '../../components/contacts/UrgentStrip';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { useContact } from '../../hooks/directoryQueries';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { ContactDetails } from './ContactDetails';

export function ContactScreen({ navigation, route }: ScreenProps<'Contact'>): ReactElement {
  const { t } = useLocale();
  const contact = useContact(route.params.contactId);
  if (contact) return <ContactDetails contact={contact} />;
  const isRemoved = contact === null;
  return (
    <Screen header={<Header title={t('contact.title')} />} footer={isRemoved && <UrgentStrip />}>
      {isRemoved && (
        <ScrollContent>
          <EmptyState
            icon="database-remove-outline"
            tone="amber"
            title={t('contact.removedTitle')}
            message={t('contact.removedMessage')}
          >
            <Button title={t('contact.goBack')} onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
