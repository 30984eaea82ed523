import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import type { ContactSummary } from '../../directory/types';
import { Card } from '../ui/Card';
import { contentStyle } from '../ui/Screen';
import { ContactRow } from './ContactRow';

type Props = {
  contacts: ContactSummary[];
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  header: ReactElement;
  emptyView: ReactElement | null;
  onEndReached?: () => void;
};

export function ContactList({
  contacts,
  scrollResetKey,
  header,
  emptyView,
  onEndReached,
}: Props): ReactElement {
  const list = useRef<FlatList<ContactSummary>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <FlatList
      ref={list}
      data={contacts}
      renderItem={renderContact}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      onEndReached={onEndReached}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}

function renderContact({ item }: ListRenderItemInfo<ContactSummary>): ReactElement {
  return (
    <Card>
      <ContactRow contact={item} />
    </Card>
  );
}
