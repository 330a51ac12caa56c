import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';

import { createStyles } from '@/theme';

interface SwipeToDeleteProps {
  /** Keeps a recycled row from inheriting another record's swipe position. */
  recordId: string;
  /** Undefined disables the swipe. The screen must also offer a visible way to delete. */
  onDelete?(): void;
  children: ReactNode;
}

export function SwipeToDelete({ recordId, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  if (!onDelete) return children;
  return (
    <Swipeable
      key={recordId}
      rightThreshold={96}
      childrenContainerStyle={styles.content}
      containerStyle={styles.container}
      onSwipeableOpen={onDelete}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash-outline" color="error" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  container: { backgroundColor: tints.error },
  content: { backgroundColor: colors.surface },
  action: { width: 112, alignItems: 'center', justifyContent: 'center' },
}));
