import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/personal/Avatar';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { Grid } from '../../components/ui/Grid';
import { Icon } from '../../components/ui/Icon';
import { LinkRow } from '../../components/ui/LinkRow';
import { SectionTitle } from '../../components/ui/Section';
import { TextButton } from '../../components/ui/TextButton';
import { Touchable } from '../../components/ui/Touchable';
import { useCallAction } from '../../hooks/useCallAction';
import { useLocale } from '../../hooks/useLocale';
import { usePersonalContacts } from '../../hooks/personalQueries';
import { HOME_CONTACT_COUNT } from '../../personal/personalContact';
import { colors, radii } from '../../theme';

const AVATAR_SIZE = 56;

export function PersonalSection(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  const getCallAction = useCallAction();
  const { data: contacts, isError, refetch } = usePersonalContacts();
  const addContact = (): void => navigation.navigate('PersonalContactForm', {});
  return (
    <>
      <SectionTitle
        title={t('personal.title')}
        action={
          <TextButton
            title={t('home.seeAll')}
            onPress={() => navigation.navigate('PersonalContacts')}
          />
        }
      />
      {isError && (
        <Banner
          title={t('personal.loadFailed')}
          action={{ title: t('common.tryAgain'), onPress: () => void refetch() }}
        />
      )}
      {contacts?.length === 0 && (
        <Card>
          <LinkRow icon="account-plus" title={t('personal.emptyTitle')} onPress={addContact} />
        </Card>
      )}
      {contacts && contacts.length > 0 && (
        <Grid minCellWidth={60} maxColumnCount={HOME_CONTACT_COUNT}>
          {contacts.slice(0, HOME_CONTACT_COUNT).map((contact) => (
            <Touchable key={contact.id} {...getCallAction(contact)} style={styles.item}>
              <Avatar
                name={contact.name}
                photoFileName={contact.photoFileName}
                size={AVATAR_SIZE}
              />
              <AppText variant="captionStrong" numberOfLines={2} isCentered>
                {contact.name}
              </AppText>
            </Touchable>
          ))}
          {contacts.length < HOME_CONTACT_COUNT && (
            <Touchable label={t('personal.add')} onPress={addContact} style={styles.item}>
              <View style={styles.addCircle}>
                <Icon name="plus" size={26} color={colors.primary} />
              </View>
              <AppText variant="captionStrong" color={colors.primary}>
                {t('personal.add')}
              </AppText>
            </Touchable>
          )}
        </Grid>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', gap: 2 },
  addCircle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.round,
  },
});
