import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { colors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { cardStyles } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { RowContent, rowStyles, type RowContentProps } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

export type PickerOption = Omit<RowContentProps, 'children'> & {
  key: string;
  isSelected: boolean;
  onSelect: () => void;
};

type Props = {
  title: string;
  searchLabel: string;
  text: string;
  onChangeText: (text: string) => void;
  /** Undefined while they load. */
  options: PickerOption[] | undefined;
  /** Shown above the options until something is typed. */
  shortcuts?: ReactNode;
  onClose: () => void;
};

export function PickerSheet({
  title,
  searchLabel,
  text,
  onChangeText,
  options,
  shortcuts,
  onClose,
}: Props): ReactElement {
  const { t } = useLocale();
  return (
    <Sheet title={title} onClose={onClose} isTall>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <View style={styles.block}>
        <SearchField label={searchLabel} value={text} onChangeText={onChangeText} />
      </View>
      <FlatList
        // The key returns the list to its top when the text changes.
        key={text}
        data={options}
        renderItem={({ item }) => <OptionRow option={item} />}
        ListHeaderComponent={
          shortcuts && text === '' ? <View style={styles.block}>{shortcuts}</View> : null
        }
        ListEmptyComponent={
          options && (
            <AppText
              role="status"
              color={colors.textSecondary}
              isCentered
              style={styles.emptyMessage}
            >
              {t('filter.noOptions')}
            </AppText>
          )
        }
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}

function OptionRow({ option }: { option: PickerOption }): ReactElement {
  const { leading, title, subtitle, isSelected, onSelect } = option;
  const { t } = useLocale();
  return (
    <Touchable
      label={[title, subtitle, isSelected && t('filter.selected')].filter(Boolean).join(', ')}
      onPress={onSelect}
      style={[
        rowStyles.row,
        cardStyles.divider,
        styles.option,
        isSelected && styles.selectedOption,
      ]}
    >
      <RowContent leading={leading} title={title} subtitle={subtitle} />
      {isSelected && <Icon name="check" color={colors.primary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.screenEdge,
    paddingRight: 4,
    paddingVertical: 6,
  },
  block: { gap: spacing.betweenCards, paddingHorizontal: spacing.screenEdge, paddingBottom: 12 },
  option: { paddingHorizontal: spacing.screenEdge, paddingVertical: 8 },
  selectedOption: { backgroundColor: colors.primaryTint },
  emptyMessage: { padding: 24 },
});
