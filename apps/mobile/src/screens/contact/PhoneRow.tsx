import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CallButton } from '../../components/contacts/CallButton';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useLocale } from '../../hooks/useLocale';
import { getPhoneKind, spellDigits, toDialString, type Callee } from '../../phone/phoneNumber';
import { colors } from '../../theme';

export function PhoneRow({ name, phone }: Callee): ReactElement {
  const { t } = useLocale();
  const { copyText } = useExternalApps();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="section" accessibilityLabel={spellDigits(phone)} selectable>
          {phone}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {t(`contact.phoneKind.${getPhoneKind(phone)}`)}
        </AppText>
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="content-copy"
          size={22}
          color={colors.textSecondary}
          label={t('contact.copyPhone', { digits: spellDigits(phone) })}
          onPress={() => copyText(toDialString(phone))}
        />
        <CallButton name={name} phone={phone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
  actions: { flexDirection: 'row', gap: 8, marginLeft: 'auto' },
});
