import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/personal/Avatar';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { PromptSheet } from '../../components/ui/PromptSheet';
import { Touchable } from '../../components/ui/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useLocale } from '../../hooks/useLocale';
import type { ContactFields } from '../../personal/personalContact';
import type { PhotoSource } from '../../personal/photoStore';
import { colors, radii } from '../../theme';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'image-multiple' },
] as const;

export function PhotoField(): ReactElement {
  const { t } = useLocale();
  const { photos } = useServices();
  const { openSystemSettings } = useExternalApps();
  const name = useWatch<ContactFields, 'name'>({ name: 'name' });
  const { field } = useController<ContactFields, 'photoFileName'>({ name: 'photoFileName' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The sheet closes only afterwards: iOS cannot present the picker while a modal is closing.
  const pick = useMutation({
    mutationFn: (source: PhotoSource) => photos.pickPhoto(source),
    onSuccess: (result) => {
      if (result.status === 'picked') field.onChange(result.fileName);
    },
    onSettled: () => setIsSheetOpen(false),
  });

  function openSheet(): void {
    Keyboard.dismiss();
    pick.reset();
    setIsSheetOpen(true);
  }

  function removePhoto(): void {
    setIsSheetOpen(false);
    field.onChange(null);
  }

  const title = t(field.value ? 'photo.change' : 'photo.add');
  return (
    <>
      <Touchable label={title} onPress={openSheet} style={styles.button}>
        <Avatar name={name} photoFileName={field.value} size={92} />
        <View style={styles.cameraMark}>
          <Icon name="camera" size={16} color={colors.textOnColor} />
        </View>
      </Touchable>
      {pick.data?.status === 'denied' && (
        <Banner
          icon="camera-off"
          title={t(pick.variables === 'camera' ? 'photo.cameraDenied' : 'photo.libraryDenied')}
          message={t('photo.deniedAdvice')}
          action={
            pick.data.canAskAgain
              ? undefined
              : { title: t('common.openSettings'), onPress: openSystemSettings }
          }
        />
      )}
      {pick.isError && <Banner title={t('photo.failed')} message={t('photo.deniedAdvice')} />}
      {isSheetOpen && (
        <PromptSheet
          icon="account-box-outline"
          tone="green"
          title={title}
          message={t('photo.privacy')}
          closeTitle={t('common.cancel')}
          onClose={() => setIsSheetOpen(false)}
        >
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              icon={icon}
              title={t(`photo.${source}`)}
              isBusy={pick.isPending && pick.variables === source}
              isDisabled={pick.isPending}
              onPress={() => pick.mutate(source)}
            />
          ))}
          {field.value ? (
            <Button
              variant="danger"
              icon="trash-can-outline"
              title={t('photo.remove')}
              onPress={removePhoto}
            />
          ) : null}
        </PromptSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
  cameraMark: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
