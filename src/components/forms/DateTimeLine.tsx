import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

import { FieldMessage } from './FieldGroup';

import { size, spacing } from '@/theme';

const ICON_SIZE = 22;

/** A label and its DateTimeButtons, for a Card. They drop below the label when they lack room. */
export function DateTimeLine(props: {
  label: string;
  icon?: IconName;
  error?: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>{props.icon && <Icon name={props.icon} size={ICON_SIZE} />}</View>
      <View style={styles.column}>
        <View style={styles.fields}>
          <Text variant="row" style={styles.label}>
            {props.label}
          </Text>
          <View style={styles.buttons}>{props.children}</View>
        </View>
        <FieldMessage error={props.error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  icon: { width: ICON_SIZE },
  column: { flex: 1, gap: spacing.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  label: { flexGrow: 1 },
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
