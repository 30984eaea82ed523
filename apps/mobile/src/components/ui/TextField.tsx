import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, MIN_TARGET_SIZE, radii, textStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  error?: string;
  counter?: string;
  onBlur: () => void;
  ref?: Ref<TextInput>;
};

export function TextField({ label, error, counter, onBlur, ...inputProps }: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="bodyStrong" color={colors.textSecondary}>
          {label}
        </AppText>
        {counter ? (
          <AppText variant="caption" color={colors.textSecondary}>
            {counter}
          </AppText>
        ) : null}
      </View>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        <TextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[inputTextStyle, inputProps.multiline && styles.multilineInput]}
        />
        {error ? <Icon name="alert-circle" size={20} color={colors.danger} /> : null}
      </View>
      {error ? (
        <AppText role="alert" variant="caption" color={colors.danger}>
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 3 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  // No line height: on iOS it pushes a single line of input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.rowTitle.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 80, paddingTop: 10, paddingBottom: 10, verticalAlign: 'top' },
});

export const inputTextStyle = styles.input;
