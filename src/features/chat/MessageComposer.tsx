import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sendMessage } from './mutations';
import { MAX_MESSAGE_LENGTH } from './types';

import { IconButton, Notice, Text, TextInput } from '@/components';
import { MediaImage, useImagePicker } from '@/features/media/public';
import type { Upload } from '@/lib/sync/mutation';
import { optionalText } from '@/lib/validation';
import { useDraft } from '@/store/drafts';
import { createStyles, radius, spacing } from '@/theme';

const textSchema = optionalText(MAX_MESSAGE_LENGTH);

export function MessageComposer({ threadId, onSent }: { threadId: string; onSent(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useDraft(`thread/${threadId}`);
  const [upload, setUpload] = useState<Upload | null>(null);
  const picker = useImagePicker(setUpload);
  const parsed = textSchema.safeParse(text);
  const canSend = parsed.success && (parsed.data !== '' || upload !== null);

  function handleSend(): void {
    if (!canSend) return;
    sendMessage(threadId, parsed.data, upload);
    setText('');
    setUpload(null);
    onSent();
  }

  return (
    <View style={styles.bar}>
      {parsed.error?.issues.map(({ message }) => (
        <Notice key={message} color="error" message={message} />
      ))}
      {upload && (
        <View style={styles.attachment}>
          <MediaImage mediaKey={upload.key} label={t('chat.photo')} style={styles.preview} />
          <Text variant="detail" color="secondaryText" style={styles.attachmentHint}>
            {t('chat.photoReady')}
          </Text>
          <IconButton
            icon="close"
            variant="plain"
            label={t('chat.removePhoto')}
            onPress={() => setUpload(null)}
          />
        </View>
      )}
      <View style={styles.inputLine}>
        <IconButton
          icon="image-outline"
          variant="plain"
          label={t('chat.addPhoto')}
          onPress={picker.open}
        />
        <TextInput
          multiline
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          variant="filled"
          label={t('chat.send')}
          isDisabled={!canSend}
          onPress={handleSend}
        />
      </View>
      {picker.sheet}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  preview: { width: 64, height: 64, borderRadius: radius.control },
  attachmentHint: { flex: 1 },
  inputLine: { flexDirection: 'row', alignItems: 'flex-end', marginLeft: -spacing.sm },
  input: {
    flex: 1,
    minHeight: 44,
    maxHeight: 132,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: 22,
    backgroundColor: colors.background,
  },
}));
