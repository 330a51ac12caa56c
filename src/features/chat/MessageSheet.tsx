import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { openLink } from './LinkedText';
import { useReceipt } from './hooks';
import { splitLinks } from './links';
import { deleteMessage, describeMessage } from './mutations';
import { canDeleteMessage } from './permissions';
import { isSent } from './selectors';
import type { Message, Thread } from './types';

import { Card, Icon, Row, Sheet, Text } from '@/components';
import { formatDate, formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import { askConfirmation } from '@/store/confirmation';
import { useCurrentMember, useRecord } from '@/store/records';
import { showToast } from '@/store/toast';

interface MessageSheetProps {
  message: Message;
  thread: Thread;
  onClose(): void;
}

/** A message's time, readers and actions. Screen readers reach its links here. */
export function MessageSheet({ message, thread, onClose }: MessageSheetProps) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const sender = useRecord('members', message.sender_id);
  const receipt = useReceipt(message);
  const isOwn = message.sender_id === member.id;
  const sentAt = new Date(message.sent_at);
  const urls = new Set(splitLinks(message.text).flatMap(({ url }) => url ?? []));
  const detail = joinDetails(
    `${formatDate(sentAt, 'withYear')}, ${formatTime(sentAt)}`,
    isOwn && (isSent(message) ? receipt.label : t('sync.pending')),
  );

  async function handleCopy(): Promise<void> {
    onClose();
    await Clipboard.setStringAsync(message.text);
    showToast(t('chat.copied'));
  }

  async function handleDelete(): Promise<void> {
    onClose();
    const isConfirmed = await askConfirmation({
      title: t('chat.deleteTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMessage(message);
  }

  return (
    <Sheet title={sender?.display_name ?? t('chat.message')} onClose={onClose}>
      <Card isPadded>
        <Text numberOfLines={4}>{describeMessage(message)}</Text>
        <Text variant="detail" color="secondaryText">
          {detail}
        </Text>
      </Card>
      <Card>
        {message.text !== '' && (
          <Row title={t('chat.copy')} leading={<Icon name="copy-outline" />} onPress={handleCopy} />
        )}
        {[...urls].map((url) => (
          <Row
            key={url}
            title={t('chat.openLink')}
            detail={url}
            leading={<Icon name="open-outline" />}
            onPress={() => openLink(url)}
          />
        ))}
        {canDeleteMessage(member, message, thread) && (
          <Row
            title={t('chat.deleteMessage')}
            titleColor="error"
            leading={<Icon name="trash-outline" color="error" />}
            onPress={handleDelete}
          />
        )}
      </Card>
    </Sheet>
  );
}
