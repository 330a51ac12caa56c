import { getField, openTab, setOffline, tapButton } from '../support/actions';
import { getThreadId, postMessage, setPermission } from '../support/chat';
import { test } from '../support/screenshots';

test('chat', async ({ family, openPhone, capture, t }) => {
  const page = await openPhone(family, 'parent');
  await openTab(page, t('chat.title'));
  await capture(page, 'chat-threads');

  await tapButton(page, t('chat.familyThread'));
  await capture(page, 'chat-family');
  await tapButton(page, `${t('chat.you')}: That’s going on the fridge`);
  await capture(page, 'chat-message-options');
  await tapButton(page, t('common.close'));
  await tapButton(page, t('common.back'));

  await tapButton(page, 'Jonas');
  await capture(page, 'chat-direct');
  await setOffline(page, true);
  await getField(page, t('chat.message')).fill('Perfect, thank you!');
  await tapButton(page, t('chat.send'));
  await tapButton(page, t('chat.addPhoto'));
  await tapButton(page, t('media.chooseFromLibrary'));
  await capture(page, 'chat-offline');
  await tapButton(page, t('common.back'));

  await tapButton(page, 'Emir');
  await capture(page, 'chat-empty');
});

test('chat, closed by a parent', async ({ family, openPhone, capture, t }) => {
  const threadId = await getThreadId(family, 'child', 'adult');
  await postMessage(family, 'child', threadId, `Yes! https://example.com/${'chords'.repeat(12)}`);
  await setPermission(family, ['child', 'adult'], false);
  const page = await openPhone(family, 'child');
  await openTab(page, t('chat.title'));
  await tapButton(page, 'Emir');
  await capture(page, 'chat-closed');
});
