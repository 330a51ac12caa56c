import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { PendingBadge } from './PendingBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

import { type ColorName, size, spacing, useHasLargeText } from '@/theme';

export interface RowProps {
  title: string;
  titleColor?: ColorName;
  detail?: string;
  detailColor?: ColorName;
  /** Secondary text at the end of the row. */
  value?: string;
  isDone?: boolean;
  /** Shows "Pending sync" while this record has an unsent write. */
  recordId?: string;
  /** Decoration, inside the pressable area. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls, outside the pressable area so that screen readers reach them. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** Extra content under the title and detail. */
  children?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}

export function Row(props: RowProps) {
  const { title, detail, value, isDone, recordId, leadingControl, trailingControl, onPress } =
    props;
  const hasLargeText = useHasLargeText();
  // Text is cut short only where a tap leads to the rest of it.
  const maxLineCount = onPress && !hasLargeText ? 3 : undefined;
  // On the title's line, a value that does not fit drops below it instead of squeezing it.
  const isSingleLine = !detail && !props.children;
  const valueText = !!value && (
    <Text
      variant="detail"
      color="secondaryText"
      numberOfLines={hasLargeText ? undefined : 2}
      style={isSingleLine || hasLargeText ? styles.inlineValue : styles.value}
    >
      {value}
    </Text>
  );
  const columns = (
    <>
      <View style={hasLargeText ? styles.wideTexts : styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant="row"
            color={isDone ? 'secondaryText' : props.titleColor}
            numberOfLines={maxLineCount}
            style={[styles.title, isDone && styles.done]}
          >
            {title}
          </Text>
          {recordId && <PendingBadge recordId={recordId} />}
          {isSingleLine && valueText}
        </View>
        {!!detail && (
          <Text
            variant="detail"
            color={props.detailColor ?? 'secondaryText'}
            numberOfLines={maxLineCount}
          >
            {detail}
          </Text>
        )}
        {props.children}
      </View>
      {!isSingleLine && valueText}
      {props.trailing}
    </>
  );
  const content = (
    <>
      {props.leading}
      {hasLargeText ? <View style={styles.wrappingColumns}>{columns}</View> : columns}
      {props.hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  const mainStyle = [
    styles.main,
    hasLargeText && styles.wideMain,
    leadingControl ? styles.mainAfterControl : null,
  ];
  return (
    <View
      style={[
        styles.row,
        hasLargeText && styles.wrappingRow,
        leadingControl ? styles.rowWithControl : null,
      ]}
    >
      {leadingControl}
      {onPress ? (
        <Touchable onPress={() => onPress()} onLongPress={props.onLongPress} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailingControl && (
        <View style={[styles.trailingControl, hasLargeText && styles.wrappingControl]}>
          {trailingControl}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithControl: { paddingLeft: spacing.xs },
  main: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  mainAfterControl: { paddingLeft: 2 },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  done: { textDecorationLine: 'line-through' },
  inlineValue: { maxWidth: '100%' },
  value: { maxWidth: '45%', textAlign: 'right' },
  trailingControl: { maxWidth: '45%', paddingRight: spacing.md, marginLeft: -spacing.sm },
  // With large text, the text keeps most of the width, and whatever lacks room drops below it.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideMain: { flexBasis: '60%' },
  wrappingColumns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  wideTexts: { flexGrow: 1, flexShrink: 1, flexBasis: '75%' },
  wrappingControl: { maxWidth: '100%', paddingVertical: spacing.sm },
});
