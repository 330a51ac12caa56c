import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { EmptyTab } from './EmptyTab';
import { getMailUrl, getPhoneUrl } from './contactLinks';
import { useChildRecords } from './hooks';
import type { SchoolContact, SchoolTabProps } from './types';

import { Button, getRecordId, GroupedList, IconTile, Row } from '@/components';
import { openDestination } from '@/lib/navigation';
import { compareStrings, foldText } from '@/lib/text';
import { showToast } from '@/store/toast';
import { spacing } from '@/theme';

export function ContactsTab(props: SchoolTabProps) {
  const contacts = [...useChildRecords('school-contacts', props.childId)].sort((first, second) =>
    compareStrings(foldText(first.name), foldText(second.name)),
  );
  return (
    <GroupedList
      sections={contacts.map((contact) => ({ key: contact.id, items: [contact] }))}
      getKey={getRecordId}
      renderItem={(contact) => <ContactCard contact={contact} canEdit={props.canEdit} />}
      empty={<EmptyTab tab="contacts" {...props} />}
    />
  );
}

const ContactCard = memo(function ContactCard(props: { contact: SchoolContact; canEdit: boolean }) {
  const { contact, canEdit } = props;
  const { name, phone, email } = contact;
  const { t } = useTranslation();
  const params = { childId: contact.child_id, recordId: contact.id };

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => showToast(t('school.contacts.noApp')));
  }

  return (
    <>
      <Row
        title={name}
        detail={contact.description}
        recordId={contact.id}
        leading={<IconTile name="person" color="school" />}
        hasChevron={canEdit}
        onPress={
          canEdit ? () => openDestination({ name: 'SchoolContactEditor', params }) : undefined
        }
      />
      {!!(phone || email) && (
        <View style={styles.actions}>
          {!!phone && (
            <Button
              isCompact
              variant="tinted"
              color="school"
              icon="call"
              label={phone}
              accessibilityLabel={`${t('school.contacts.call', { name })}, ${phone}`}
              onPress={() => openUrl(getPhoneUrl(phone))}
            />
          )}
          {!!email && (
            <Button
              isCompact
              variant="tinted"
              color="school"
              icon="mail"
              label={email}
              accessibilityLabel={`${t('school.contacts.mail', { name })}, ${email}`}
              onPress={() => openUrl(getMailUrl(email))}
            />
          )}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
