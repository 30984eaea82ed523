import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { colors, MIN_TARGET_SIZE, radii } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { inputTextStyle } from './TextField';

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChangeText, autoFocus }: Props): ReactElement {
  const { t } = useLocale();
  const { isLargeText } = useLayout();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color={colors.primary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t('search.shortLabel') : label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={inputTextStyle}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color={colors.textSecondary}
          label={t('common.clearText')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
});
