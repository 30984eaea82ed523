import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { FactCard, FactRow } from '../../components/ui/Facts';
import type { ContactDetail } from '../../directory/types';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';

type Props = { contact: ContactDetail };

/** Encodes `email`, so that nothing in it can add a header or a recipient to the message. */
function toMailtoUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function ContactLinks({ contact }: Props): ReactElement {
  const { t } = useLocale();
  const { openUrl } = useExternalApps();
  const { email, website, address } = contact;
  return (
    <>
      {email || website ? (
        <View style={styles.buttons}>
          {email ? (
            <Button
              variant="tonal"
              icon="email-outline"
              title={t('contact.email')}
              onPress={() => openUrl(toMailtoUrl(email))}
              style={styles.button}
            />
          ) : null}
          {website ? (
            <Button
              variant="tonal"
              icon="earth"
              title={t('contact.website')}
              onPress={() => openUrl(website)}
              style={styles.button}
            />
          ) : null}
        </View>
      ) : null}
      {address || email ? (
        <FactCard>
          {address ? <FactRow name={t('contact.address')} value={address} /> : null}
          {email ? <FactRow name={t('contact.emailAddress')} value={email} /> : null}
        </FactCard>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.betweenCards },
  button: { flexGrow: 1, minWidth: '45%' },
});
