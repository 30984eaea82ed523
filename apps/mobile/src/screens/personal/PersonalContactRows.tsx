import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { CallButton } from '../../components/contacts/CallButton';
import { Avatar } from '../../components/personal/Avatar';
import { AppText } from '../../components/ui/AppText';
import { Card, cardStyles } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { RowContent, rowStyles } from '../../components/ui/Row';
import { TextButton } from '../../components/ui/TextButton';
import { touchStyles } from '../../components/ui/Touchable';
import { useCallAction } from '../../hooks/useCallAction';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import type { PersonalContact } from '../../personal/personalContact';
import { colors } from '../../theme';

type Props = { contact: PersonalContact; onEdit: () => void };

/** A tap calls and a long press edits; each also has a visible button. */
export function PersonalContactRow({ contact, onEdit }: Props): ReactElement {
  const { t } = useLocale();
  const { isNarrow, isLargeText } = useLayout();
  const getCallAction = useCallAction();
  const { name, relation, phone, altPhone, note } = contact;
  return (
    <Card>
      <View style={[rowStyles.withActions, isLargeText && styles.stacked]}>
        <View style={isLargeText ? styles.stackedMain : styles.main}>
          <Pressable
            accessibilityRole="button"
            accessibilityLabel={[name, relation, note].filter(Boolean).join(', ')}
            accessibilityHint={t('personal.rowHint')}
            onPress={getCallAction(contact).onPress}
            onLongPress={onEdit}
            style={({ pressed }) => [
              touchStyles.target,
              rowStyles.row,
              styles.mainContent,
              pressed && touchStyles.pressed,
            ]}
          >
            <RowContent
              leading={
                <Avatar
                  name={name}
                  photoFileName={contact.photoFileName}
                  size={isNarrow ? 44 : 56}
                />
              }
              title={name}
              subtitle={[relation, phone].filter(Boolean).join(isNarrow ? '\n' : ' · ')}
            >
              {note ? (
                <AppText variant="caption" color={colors.textSecondary}>
                  {note}
                </AppText>
              ) : null}
            </RowContent>
          </Pressable>
        </View>
        <IconButton
          icon="pencil-outline"
          size={22}
          color={colors.textSecondary}
          label={t('personal.edit', { name })}
          onPress={onEdit}
        />
        <CallButton name={name} phone={phone} />
      </View>
      {altPhone ? (
        <View style={[cardStyles.divider, styles.alternate]}>
          <TextButton
            icon="phone-outline"
            title={t('personal.alternate', { phone: altPhone })}
            {...getCallAction({ name, phone: altPhone })}
          />
        </View>
      ) : null}
    </Card>
  );
}

type ReorderProps = {
  contact: PersonalContact;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
};

export function ReorderRow({ contact, isFirst, isLast, onMove }: ReorderProps): ReactElement {
  const { t } = useLocale();
  const { name } = contact;
  return (
    <Card style={rowStyles.withActions}>
      <View style={[rowStyles.row, rowStyles.main]}>
        <RowContent
          leading={<Avatar name={name} photoFileName={contact.photoFileName} size={44} />}
          title={name}
          subtitle={contact.relation}
        />
      </View>
      <IconButton
        icon="arrow-up"
        color={colors.primary}
        label={t('personal.moveUp', { name })}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        color={colors.primary}
        label={t('personal.moveDown', { name })}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: 10 },
  stackedMain: { width: '100%' },
  main: { flex: 1 },
  mainContent: { paddingRight: 0 },
  alternate: { paddingHorizontal: 14 },
});
