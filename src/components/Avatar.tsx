import { StyleSheet, View } from 'react-native';

import { Emoji, Text } from './Text';

import type { Member } from '@/lib/api/types';
import { type AccentName, MEMBER_ACCENTS, radius, useTheme } from '@/theme';

type AvatarMember = Pick<Member, 'display_name' | 'emoji' | 'color'>;

export function getMemberAccent(member: Pick<Member, 'color'>): AccentName {
  return MEMBER_ACCENTS[member.color];
}

export function Avatar({ member, size = 32 }: { member: AvatarMember; size?: number }) {
  const { colors, tints } = useTheme();
  const accent = getMemberAccent(member);
  const style = {
    width: size,
    height: size,
    borderColor: colors[accent],
    backgroundColor: tints[accent],
  };
  return (
    <View role="img" aria-label={member.display_name} style={[styles.avatar, style]}>
      <Emoji size={size * 0.54}>{member.emoji}</Emoji>
    </View>
  );
}

export function AvatarStack({
  members,
  maxCount = 3,
}: {
  members: readonly Member[];
  maxCount?: number;
}) {
  const shownMembers = members.slice(0, members.length > maxCount ? maxCount - 1 : maxCount);
  const hiddenCount = members.length - shownMembers.length;
  return (
    <View style={styles.stack}>
      {shownMembers.map((member, index) => (
        <View key={member.id} style={index > 0 && styles.overlapping}>
          <Avatar member={member} size={30} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="badge" color="secondaryText">
          {` +${hiddenCount}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radius.round,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stack: { flexDirection: 'row', alignItems: 'center' },
  overlapping: { marginLeft: -7 },
});
