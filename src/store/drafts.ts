import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

import { useReplica } from './records';

import { getServices } from '@/platform/services';

/** Text that survives leaving the screen and closing the app. It is erased with the family. */
export function useDraft(
  name: string,
): [text: string, setText: (text: string) => void, isLoaded: boolean] {
  const key = `${useReplica().storagePrefix}draft/${name}`;
  const [draft, setDraft] = useState<{ key: string; text: string } | null>(null);

  useEffect(() => {
    void AsyncStorage.getItem(key).then((stored) => {
      setDraft((current) => (current?.key === key ? current : { key, text: stored ?? '' }));
    });
  }, [key]);

  const setText = useCallback(
    (text: string) => {
      setDraft({ key, text });
      const write = text === '' ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text);
      write.catch(getServices().crashReporter.reportError);
    },
    [key],
  );

  const isLoaded = draft?.key === key;
  return [isLoaded ? draft.text : '', setText, isLoaded];
}
