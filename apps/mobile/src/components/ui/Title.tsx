import type { ComponentProps, ReactElement } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';

type Props = Omit<ComponentProps<typeof AppText>, 'variant'>;

/** The largest heading. With enlarged text it steps down, so that a long word fits on one line. */
export function Title(props: Props): ReactElement {
  const { isLargeText } = useLayout();
  return <AppText role="heading" variant={isLargeText ? 'button' : 'title'} {...props} />;
}
