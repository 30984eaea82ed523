import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { spellDigits, toDialString, type Callee } from '../../phone/phoneNumber';
import type { TextVariant } from '../../theme';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { PromptSheet } from '../ui/PromptSheet';

type Props = { callee: Callee; onClose: () => void };

/** The largest text that keeps `phone` on one line of a small screen. */
function getNumberVariant(phone: string, isLargeText: boolean): TextVariant {
  if (phone.length <= 4) return isLargeText ? 'display' : 'hero';
  return isLargeText || phone.length > 12 ? 'title' : 'display';
}

export function CannotCallSheet({ callee, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const { isLargeText } = useLayout();
  const { externalApps } = useServices();
  // A toast would be hidden behind the sheet, so the result shows in the sheet itself.
  const copy = useMutation({ mutationFn: () => externalApps.copyText(toDialString(callee.phone)) });
  useAnnouncement(copy.isSuccess ? t('common.copied') : undefined);
  return (
    <PromptSheet
      icon="phone-off"
      tone="amber"
      title={t('call.unavailableTitle')}
      message={t('call.unavailableMessage', { name: callee.name })}
      closeTitle={t('common.close')}
      onClose={onClose}
    >
      <AppText
        variant={getNumberVariant(callee.phone, isLargeText)}
        accessibilityLabel={spellDigits(callee.phone)}
        selectable
        isCentered
      >
        {callee.phone}
      </AppText>
      {copy.isError && <Banner title={t('common.copyFailed')} />}
      <Button
        icon={copy.isSuccess ? 'check' : 'content-copy'}
        title={copy.isSuccess ? t('common.copied') : t('call.copyNumber')}
        onPress={() => copy.mutate()}
      />
    </PromptSheet>
  );
}
