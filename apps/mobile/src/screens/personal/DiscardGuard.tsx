import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/ui/Button';
import { PromptSheet } from '../../components/ui/PromptSheet';
import { useLocale } from '../../hooks/useLocale';

type Props = { hasChanges: boolean };

/** Asks before the back arrow, the back button or the swipe gesture drops unsaved changes. */
export function DiscardGuard({ hasChanges }: Props): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useLocale();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  if (!blockedAction) return null;

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <PromptSheet
      icon="pencil-off-outline"
      tone="amber"
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      closeTitle={t('form.keepEditing')}
      onClose={() => setBlockedAction(null)}
    >
      <Button
        variant="danger"
        title={t('form.discard')}
        onPress={() => discardChanges(blockedAction)}
      />
    </PromptSheet>
  );
}
