import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusTag } from '../../components/contacts/StatusTag';
import { cardStyles } from '../../components/ui/Card';
import { FactCard, FactRow } from '../../components/ui/Facts';
import { GroupLabel } from '../../components/ui/Section';
import { TextButton } from '../../components/ui/TextButton';
import type { ContactDetail } from '../../directory/types';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useLocale } from '../../hooks/useLocale';

type Props = { contact: ContactDetail };

export function SourcePanel({ contact }: Props): ReactElement {
  const { t, formatDate } = useLocale();
  const { openUrl } = useExternalApps();
  const { name, type, url } = contact.source;
  return (
    <>
      <GroupLabel title={t('source.panelTitle')} />
      <FactCard>
        <FactRow name={t('source.name')} value={name} />
        <FactRow name={t('source.type')} value={t(`source.types.${type}`)} />
        <FactRow
          name={t('source.status')}
          value={<StatusTag status={contact.verificationStatus} />}
        />
        <FactRow
          name={t('source.lastChecked')}
          value={formatDate(parseISO(contact.lastCheckedAt))}
        />
        {url ? (
          <View style={[cardStyles.divider, styles.link]}>
            <TextButton
              role="link"
              icon="open-in-new"
              title={t('source.open')}
              onPress={() => openUrl(url)}
            />
          </View>
        ) : null}
      </FactCard>
    </>
  );
}

const styles = StyleSheet.create({ link: { marginTop: 2, marginBottom: -12 } });
