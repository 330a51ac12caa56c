import { useState } from 'react';

import { BillingMenu } from './fakes/billing';
import { LocationMenu } from './fakes/location';
import { NetworkMenu } from './fakes/network';
import { PushMenu } from './fakes/push';

import { Icon, Sheet, Touchable } from '@/components';
import { createStyles, radius } from '@/theme';

/** A handle at the screen's edge that opens the fakes' controls. Hidden from automated browsers. */
export function DevMenu() {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  if (globalThis.navigator?.webdriver) return null;
  return (
    <>
      <Touchable
        aria-label="Dev menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="bug" color="onHighlight" size={12} />
      </Touchable>
      {isOpen && (
        <Sheet title="Dev menu" onClose={() => setIsOpen(false)}>
          <NetworkMenu />
          <BillingMenu />
          <LocationMenu />
          <PushMenu />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 15,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.control,
    borderBottomLeftRadius: radius.control,
    backgroundColor: colors.highlight,
  },
}));
