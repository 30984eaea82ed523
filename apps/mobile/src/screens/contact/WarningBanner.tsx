import { useState, type ReactElement } from 'react';

import { Banner } from '../../components/ui/Banner';
import { getContactWarning } from '../../directory/contactWarning';
import { findFallbackNumber } from '../../directory/emergencyNumbers';
import type { ContactDetail } from '../../directory/types';
import { useCallAction } from '../../hooks/useCallAction';
import { useEmergencyNumbers } from '../../hooks/useEmergencyNumbers';
import { useLocale } from '../../hooks/useLocale';

type Props = { contact: ContactDetail };

export function WarningBanner({ contact }: Props): ReactElement | null {
  const { t, getName } = useLocale();
  const getCallAction = useCallAction();
  const [now] = useState(() => new Date());
  const fallback = findFallbackNumber(useEmergencyNumbers(), contact.category.id);
  const warning = getContactWarning(contact, now);
  if (!warning) return null;
  const callee =
    fallback && fallback.phone !== contact.primaryPhone
      ? { name: getName(fallback), phone: fallback.phone }
      : undefined;
  return (
    <Banner
      title={t(`contact.warning.${warning}`)}
      action={callee && { title: t('contact.callFirst', callee), ...getCallAction(callee) }}
    />
  );
}
