import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { useConfirmation } from '@/store/confirmation';

const useOpenSheetCount = create(() => 0);

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useHiddenBackground(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

/**
 * Keeps VoiceOver and TalkBack out of its children while a sheet or a dialog covers them. A native
 * View ignores aria-modal, and Android has no equivalent.
 */
export function ModalBackground(props: { coveredBy: 'sheet' | 'dialog'; children: ReactNode }) {
  const hasSheet = useOpenSheetCount((count) => count > 0);
  const hasDialog = useConfirmation(({ question }) => question !== null);
  const isCovered = props.coveredBy === 'sheet' ? hasSheet : hasDialog;
  return (
    <View
      // A view that is flattened only while uncovered would detach the native stack on each change.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
