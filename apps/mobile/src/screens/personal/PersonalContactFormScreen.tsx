import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { PromptSheet } from '../../components/ui/PromptSheet';
import { Screen } from '../../components/ui/Screen';
import { TextButton } from '../../components/ui/TextButton';
import { usePersonalStore } from '../../context/PersonalContext';
import { useServices } from '../../context/ServicesContext';
import { usePersonalContacts, usePersonalWrite } from '../../hooks/personalQueries';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import {
  contactFieldsSchema,
  EMPTY_FIELDS,
  type ContactFields,
} from '../../personal/personalContact';
import { colors } from '../../theme';
import { ContactFormFields } from './ContactFormFields';
import { DiscardGuard } from './DiscardGuard';

export function PersonalContactFormScreen({
  navigation,
  route,
}: ScreenProps<'PersonalContactForm'>): ReactElement {
  const { t } = useLocale();
  const { isLargeText } = useLayout();
  const { device } = useServices();
  const store = usePersonalStore();
  const { data: contacts } = usePersonalContacts();
  const isNew = route.params.contactId === undefined;
  // The id is fixed when the form opens, so saving twice writes the same row.
  const [{ id, ...initialFields }] = useState(
    () =>
      contacts?.find((contact) => contact.id === route.params.contactId) ?? {
        ...EMPTY_FIELDS,
        id: device.createUuid(),
      },
  );
  const form = useForm<ContactFields>({
    defaultValues: initialFields,
    resolver: zodResolver(contactFieldsSchema),
  });
  const saving = usePersonalWrite();
  const deletion = usePersonalWrite();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isFinished = saving.isSuccess || deletion.isSuccess;

  useEffect(() => {
    if (isFinished && navigation.isFocused()) navigation.goBack();
  }, [isFinished, navigation]);
  useEffect(() => () => void store.deleteUnusedPhotos(), [store]);

  const submit = form.handleSubmit((fields) =>
    saving.mutate((target) => target.saveContact({ ...fields, id })),
  );

  function askToDelete(): void {
    Keyboard.dismiss();
    setIsConfirmingDelete(true);
  }

  function deleteContact(): void {
    setIsConfirmingDelete(false);
    deletion.mutate((target) => target.deleteContact(id));
  }

  const deleteButton = isLargeText ? (
    <IconButton
      icon="trash-can-outline"
      color={colors.danger}
      label={t('form.delete')}
      onPress={askToDelete}
    />
  ) : (
    <View style={styles.deleteButton}>
      <TextButton color={colors.danger} title={t('form.delete')} onPress={askToDelete} />
    </View>
  );
  return (
    <Screen
      header={
        <Header
          title={t(isNew ? 'form.newTitle' : 'form.editTitle')}
          action={!isNew && deleteButton}
        />
      }
      footer={
        <>
          {saving.isError && <Banner tone="red" title={t('form.saveFailed')} />}
          {deletion.isError && <Banner tone="red" title={t('form.deleteFailed')} />}
          <Button
            title={t('form.save')}
            isBusy={saving.isPending}
            isDisabled={saving.isPending || deletion.isPending || isFinished}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <ContactFormFields />
      </FormProvider>
      <DiscardGuard hasChanges={form.formState.isDirty && !isFinished} />
      {isConfirmingDelete && (
        <PromptSheet
          icon="trash-can-outline"
          tone="red"
          title={t('form.deleteTitle', { name: initialFields.name })}
          message={t('form.deleteMessage')}
          closeTitle={t('common.cancel')}
          onClose={() => setIsConfirmingDelete(false)}
        >
          <Button variant="danger" title={t('form.deleteConfirm')} onPress={deleteContact} />
        </PromptSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ deleteButton: { paddingRight: 12 } });
