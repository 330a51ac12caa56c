import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ITEM_ICONS } from './itemTypes';
import type { HealthItem } from './types';

import { Card, Icon, type IconName, IconTile, PendingBadge, Text } from '@/components';
import { useRecord } from '@/store/records';
import { spacing } from '@/theme';

/** The card at the top of an item's or a dose's screen. children are SummaryLines. */
export function ItemSummary({ item, children }: { item: HealthItem; children?: ReactNode }) {
  const member = useRecord('members', item.member_id);
  return (
    <Card isPadded>
      <View style={styles.line}>
        <IconTile {...ITEM_ICONS[item.type]} size={52} />
        <View style={styles.heading}>
          <Text role="heading" variant="section">
            {item.name}
          </Text>
          <Text color="secondaryText">{member?.display_name}</Text>
          <PendingBadge recordId={item.id} />
        </View>
      </View>
      <SummaryLine icon="document-text-outline" text={item.details} />
      {children}
    </Card>
  );
}

/** Renders nothing without text. */
export function SummaryLine({
  icon,
  text,
  detail,
}: {
  icon: IconName;
  text: string | null;
  detail?: string;
}) {
  if (!text) return null;
  return (
    <View style={[styles.line, styles.topAligned]}>
      <Icon name={icon} />
      <View style={styles.text}>
        <Text selectable>{text}</Text>
        {!!detail && (
          <Text variant="detail" color="secondaryText">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topAligned: { alignItems: 'flex-start' },
  heading: { flex: 1, alignItems: 'flex-start' },
  text: { flex: 1 },
});
