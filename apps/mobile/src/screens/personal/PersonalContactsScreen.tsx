import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet, View } from 'react-native';

import { UrgentStrip } from '../../components/contacts/UrgentStrip';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { contentStyle, Screen, ScrollContent } from '../../components/ui/Screen';
import { useToast } from '../../context/ToastContext';
import { usePersonalContacts, usePersonalWrite } from '../../hooks/personalQueries';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import {
  HOME_CONTACT_COUNT,
  MAX_CONTACT_COUNT,
  type PersonalContact,
} from '../../personal/personalContact';
import { colors, spacing } from '../../theme';
import { PersonalContactRow, ReorderRow } from './PersonalContactRows';

export function PersonalContactsScreen({
  navigation,
}: ScreenProps<'PersonalContacts'>): ReactElement {
  const { t } = useLocale();
  const showToast = useToast();
  const { data: contacts = [], isError, isSuccess, refetch } = usePersonalContacts();
  const write = usePersonalWrite();
  const [isReordering, setIsReordering] = useState(false);
  const isFull = contacts.length >= MAX_CONTACT_COUNT;

  function moveContact(contact: PersonalContact, index: number, offset: -1 | 1): void {
    write.mutate((store) => store.moveContact(contact.id, offset), {
      onSuccess: () =>
        AccessibilityInfo.announceForAccessibility(
          t('personal.moved', { name: contact.name, position: index + offset + 1 }),
        ),
      onError: () => showToast(t('personal.moveFailed')),
    });
  }

  if (isError) {
    return (
      <Screen header={<Header title={t('personal.title')} />} footer={<UrgentStrip />}>
        <ScrollContent>
          <EmptyState
            icon="database-alert-outline"
            tone="amber"
            title={t('personal.loadFailed')}
            message={t('personal.loadFailedAdvice')}
          >
            <Button icon="refresh" title={t('common.tryAgain')} onPress={() => void refetch()} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  const canReorder = contacts.length > 1 && !isReordering;
  return (
    <Screen
      header={
        <Header
          title={t('personal.title')}
          action={
            canReorder && (
              <IconButton
                icon="swap-vertical"
                label={t('personal.reorder')}
                onPress={() => setIsReordering(true)}
              />
            )
          }
        />
      }
      footer={
        isReordering ? (
          <Button icon="check" title={t('personal.done')} onPress={() => setIsReordering(false)} />
        ) : (
          <Button
            icon="plus"
            title={t('personal.add')}
            isDisabled={isFull}
            onPress={() => navigation.navigate('PersonalContactForm', {})}
          />
        )
      }
    >
      <FlatList
        data={contacts}
        contentContainerStyle={contentStyle}
        renderItem={({ item, index }) =>
          isReordering ? (
            <ReorderRow
              contact={item}
              isFirst={index === 0}
              isLast={index === contacts.length - 1}
              onMove={(offset) => moveContact(item, index, offset)}
            />
          ) : (
            <PersonalContactRow
              contact={item}
              onEdit={() => navigation.navigate('PersonalContactForm', { contactId: item.id })}
            />
          )
        }
        ListHeaderComponent={
          contacts.length > 0 ? (
            <View style={styles.header}>
              <View style={styles.hint}>
                <Icon
                  name={isReordering ? 'home-outline' : 'lock-outline'}
                  size={16}
                  color={colors.textSecondary}
                />
                <AppText variant="caption" color={colors.textSecondary}>
                  {isReordering
                    ? t('personal.reorderHint', { limit: HOME_CONTACT_COUNT })
                    : t('personal.hint')}
                </AppText>
              </View>
              {isFull && !isReordering && (
                <Banner
                  tone="blue"
                  icon="information"
                  title={t('personal.full', { limit: MAX_CONTACT_COUNT })}
                />
              )}
            </View>
          ) : null
        }
        ListEmptyComponent={
          isSuccess ? (
            <EmptyState
              icon="account-heart-outline"
              title={t('personal.emptyTitle')}
              message={t('personal.emptyMessage')}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.betweenCards },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
