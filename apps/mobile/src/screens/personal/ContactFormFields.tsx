import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { contentStyle } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useLocale } from '../../hooks/useLocale';
import {
  countCharacters,
  MAX_LENGTHS,
  type ContactFields,
  type FieldErrorCode,
} from '../../personal/personalContact';
import { PhotoField } from './PhotoField';

/** Keeps the focused field and its error above the Save bar, which rides on the keyboard. */
const SAVE_BAR_CLEARANCE = 116;

type TextFieldName = Exclude<keyof ContactFields, 'photoFileName'>;

export function ContactFormFields(): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SAVE_BAR_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      <PhotoField />
      <FormField name="name" nextField="relation" limit={MAX_LENGTHS.name} autoCapitalize="words" />
      <FormField
        name="relation"
        nextField="phone"
        limit={MAX_LENGTHS.relation}
        autoCapitalize="words"
      />
      <FormField name="phone" nextField="altPhone" inputMode="tel" />
      <FormField name="altPhone" nextField="note" inputMode="tel" />
      <FormField name="note" limit={MAX_LENGTHS.note} multiline />
    </KeyboardAwareScrollView>
  );
}

type FieldProps = Pick<TextInputProps, 'autoCapitalize' | 'inputMode' | 'multiline'> & {
  name: TextFieldName;
  nextField?: TextFieldName;
  limit?: number;
};

/** Text past `limit` is kept and reported, where `maxLength` would cut a paste silently. */
function FormField({ name, nextField, limit, ...inputProps }: FieldProps): ReactElement {
  const { t, formatNumber } = useLocale();
  const { setFocus } = useFormContext<ContactFields>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<ContactFields, TextFieldName>({ name });
  const length = countCharacters(value);
  const showsCounter = limit !== undefined && (name === 'note' || length > limit - 10);
  return (
    <TextField
      {...inputProps}
      ref={ref}
      label={t(`form.field.${name}`)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && t(`form.error.${error.message as FieldErrorCode}`, { limit: limit ?? 0 })}
      counter={showsCounter ? `${formatNumber(length)}/${formatNumber(limit)}` : undefined}
      autoComplete="off"
      enterKeyHint={nextField && 'next'}
      submitBehavior={nextField && 'submit'}
      onSubmitEditing={nextField && (() => setFocus(nextField))}
    />
  );
}
