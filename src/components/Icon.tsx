import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { View } from 'react-native';

import { type ColorName, radius, useTheme } from '@/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'secondaryText', size = 22 }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** An icon on a rounded square of its tint. */
export function IconTile({ name, color = 'primary', size = 40 }: IconProps) {
  const { tints } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.control,
        backgroundColor: tints[color],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} color={color} size={size * 0.55} />
    </View>
  );
}
