import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

import { createStyles, radius, spacing } from '@/theme';

interface FabProps {
  label: string;
  onPress(): void;
  icon?: IconName;
}

/** The screen's one floating button. */
export function Fab({ label, onPress, icon = 'add' }: FabProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={useStyles().fab}>
      <Icon name={icon} color="onPrimary" size={28} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  fab: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: 56,
    height: 56,
    borderRadius: radius.tile,
    backgroundColor: colors.primary,
    boxShadow: floatingShadow,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
