import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContactSummary } from '../../directory/types';
import { useLocale } from '../../hooks/useLocale';
import { colors } from '../../theme';
import { AppText } from '../ui/AppText';
import { RowContent, rowStyles } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { CallButton } from './CallButton';
import { CategoryBadge } from './CategoryBadge';
import { StatusTag } from './StatusTag';

type Props = {
  contact: ContactSummary;
  /** Replaces the category and area under the name. */
  subtitle?: string;
};

/** The row opens the contact's page, and its green button dials. */
export function ContactRow({ contact, subtitle }: Props): ReactElement {
  const navigation = useNavigation();
  const { t, getName, joinNames } = useLocale();
  const name = getName(contact);
  const areaName =
    joinNames(contact.palika, contact.district ?? contact.province) || t('area.nationwide');
  const details = subtitle ?? `${getName(contact.category)} · ${areaName}`;
  const isOutdated = contact.verificationStatus === 'outdated';
  const label = [name, details, isOutdated && t('contact.status.outdated')]
    .filter(Boolean)
    .join(', ');
  return (
    <View style={rowStyles.withActions}>
      <Touchable
        label={label}
        onPress={() => navigation.navigate('Contact', { contactId: contact.id })}
        style={[rowStyles.row, rowStyles.main]}
      >
        <RowContent
          leading={<CategoryBadge category={contact.category} />}
          title={name}
          subtitle={details}
        >
          <View style={styles.phoneLine}>
            <AppText
              variant={contact.primaryPhone ? 'bodyStrong' : 'caption'}
              color={contact.primaryPhone ? colors.primary : colors.textSecondary}
            >
              {contact.primaryPhone ?? t('contact.noPhoneTitle')}
            </AppText>
            {isOutdated && <StatusTag status="outdated" />}
          </View>
        </RowContent>
      </Touchable>
      {contact.primaryPhone ? <CallButton name={name} phone={contact.primaryPhone} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  phoneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
