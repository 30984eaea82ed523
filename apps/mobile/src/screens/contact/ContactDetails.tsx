import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryBadge } from '../../components/contacts/CategoryBadge';
import { UrgentStrip } from '../../components/contacts/UrgentStrip';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Title } from '../../components/ui/Title';
import type { ContactDetail } from '../../directory/types';
import { useCallAction } from '../../hooks/useCallAction';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { spellDigits } from '../../phone/phoneNumber';
import { colors } from '../../theme';
import { ContactLinks } from './ContactLinks';
import { PhoneRow } from './PhoneRow';
import { SourcePanel } from './SourcePanel';
import { WarningBanner } from './WarningBanner';

type Props = { contact: ContactDetail };

export function ContactDetails({ contact }: Props): ReactElement {
  const { t, getName, getOtherName, joinNames } = useLocale();
  const { isLargeText } = useLayout();
  const { shareText } = useExternalApps();
  const getCallAction = useCallAction();
  const { primaryPhone, wardNo } = contact;
  const name = getName(contact);
  const otherName = getOtherName(contact);
  const wardName = wardNo === null ? '' : `${t('area.ward', { number: wardNo })}, `;
  const areaName =
    wardName +
    (joinNames(contact.palika, contact.district, contact.province) || t('area.nationwide'));

  function shareContact(): void {
    const credit = t('contact.shareCredit', {
      status: t(`contact.status.${contact.verificationStatus}`),
    });
    shareText(
      [name, areaName, ...contact.phones, contact.email, contact.website, credit]
        .filter(Boolean)
        .join('\n'),
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('contact.title')}
          action={
            <IconButton
              icon="share-variant-outline"
              label={t('contact.share')}
              onPress={shareContact}
            />
          }
        />
      }
      footer={
        primaryPhone ? (
          <Button
            icon="phone"
            title={isLargeText ? t('call.short') : t('call.number', { phone: primaryPhone })}
            label={t('call.number', { phone: spellDigits(primaryPhone) })}
            onPress={getCallAction({ name, phone: primaryPhone }).onPress}
          />
        ) : (
          <UrgentStrip />
        )
      }
    >
      <ScrollContent>
        <View style={styles.heading}>
          {!isLargeText && <CategoryBadge category={contact.category} size={64} />}
          <View style={styles.headingText}>
            <Title selectable>{name}</Title>
            {otherName ? <AppText color={colors.textSecondary}>{otherName}</AppText> : null}
            <AppText variant="caption" color={colors.textSecondary}>
              {getName(contact.category)} · {areaName}
            </AppText>
          </View>
        </View>
        <WarningBanner contact={contact} />
        {primaryPhone ? (
          <RowGroup>
            {contact.phones.map((phone) => (
              <PhoneRow key={phone} name={name} phone={phone} />
            ))}
          </RowGroup>
        ) : (
          <Banner
            tone="blue"
            icon="phone-off"
            title={t('contact.noPhoneTitle')}
            message={t('contact.noPhoneMessage')}
          />
        )}
        <ContactLinks contact={contact} />
        <SourcePanel contact={contact} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 14, paddingVertical: 2 },
  headingText: { flex: 1 },
});
