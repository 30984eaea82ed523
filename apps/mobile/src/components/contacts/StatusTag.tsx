import type { ReactElement } from 'react';

import type { VerificationStatus } from '../../directory/types';
import { useLocale } from '../../hooks/useLocale';
import { Tag } from '../ui/Tag';

const STATUS_STYLES = {
  verified: { tone: 'green', icon: 'check-circle' },
  unverified: { tone: 'amber', icon: 'help-circle' },
  outdated: { tone: 'red', icon: 'history' },
} as const;

type Props = { status: VerificationStatus };

export function StatusTag({ status }: Props): ReactElement {
  const { t } = useLocale();
  return <Tag {...STATUS_STYLES[status]} title={t(`contact.status.${status}`)} />;
}
