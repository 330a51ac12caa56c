import { Linking, StyleSheet } from 'react-native';

import { splitLinks } from './links';

import { Text, type TextProps } from '@/components';
import { i18n } from '@/i18n';
import { showToast } from '@/store/toast';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('chat.linkFailed')));
}

/** Text whose web links can be tapped. */
export function LinkedText({ text, ...props }: Omit<TextProps, 'children'> & { text: string }) {
  return (
    <Text {...props}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color={props.color ?? 'primary'}
            onPress={() => openLink(url)}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
