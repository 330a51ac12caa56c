import { useTranslation } from 'react-i18next';

import { AnalyticsSwitch } from './AnalyticsSwitch';
import { AppearanceRow, LanguageRow } from './PreferenceRows';

import {
  Avatar,
  Card,
  Icon,
  type IconName,
  IconTile,
  Notice,
  Row,
  Screen,
  SectionTitle,
} from '@/components';
import { useOpenMembership } from '@/features/members/public';
import { openLegalPage } from '@/features/onboarding/legalPages';
import { signOut } from '@/features/onboarding/signOut';
import { openDestination } from '@/lib/navigation';
import { isHouseholdAdult } from '@/lib/roles';
import { useSession } from '@/store/session';

type LinkedScreen =
  | 'NotificationSettings'
  | 'FamilySettings'
  | 'Subscription'
  | 'ImportCalendar'
  | 'ExportData'
  | 'PrivacySummary';

/** Also opens while the user has no family, so every family row is optional. */
export function SettingsScreen() {
  const { t } = useTranslation();
  const me = useSession((state) => state.me);
  const member = useOpenMembership()?.member;
  if (!me) return null;
  const isChild = member?.role === 'child';

  return (
    <Screen title={t('more.settings')}>
      <Card>
        {member ? (
          <Row
            title={member.display_name}
            detail={me.username}
            leading={<Avatar member={member} size={48} />}
            hasChevron
            onPress={() => openDestination({ name: 'Member', params: { memberId: member.id } })}
          />
        ) : (
          <Row title={me.username} leading={<IconTile name="person" size={48} />} />
        )}
      </Card>

      <SectionTitle isQuiet title={t('settings.app')} />
      <Card>
        <LanguageRow />
        <AppearanceRow />
        {member && (
          <LinkRow
            icon="notifications-outline"
            title={t('settings.notifications')}
            screen="NotificationSettings"
          />
        )}
      </Card>

      {member && (
        <>
          <SectionTitle isQuiet title={t('settings.family')} />
          <Card>
            <LinkRow
              icon="home-outline"
              title={t('members.family.title')}
              screen="FamilySettings"
            />
            {isHouseholdAdult(member) && (
              <LinkRow
                icon="sparkles-outline"
                title={t('settings.subscription')}
                screen="Subscription"
              />
            )}
            {isHouseholdAdult(member) && (
              <LinkRow
                icon="calendar-outline"
                title={t('settings.importCalendar')}
                screen="ImportCalendar"
              />
            )}
            <LinkRow icon="download-outline" title={t('settings.exportData')} screen="ExportData" />
          </Card>
        </>
      )}

      <SectionTitle isQuiet title={t('onboarding.privacy')} />
      <Card>
        <LinkRow
          icon="lock-closed-outline"
          title={t('settings.privacy.title')}
          screen="PrivacySummary"
        />
        {!isChild && !me.is_username_account && <AnalyticsSwitch />}
        <Row
          title={t('settings.terms')}
          leading={<Icon name="document-text-outline" />}
          trailing={<Icon name="open-outline" size={18} />}
          onPress={() => openLegalPage('terms')}
        />
      </Card>

      <SectionTitle isQuiet title={t('settings.account')} />
      <Card>
        <Row
          title={t('onboarding.signOut')}
          leading={<Icon name="log-out-outline" />}
          onPress={signOut}
        />
        {!isChild && (
          <Row
            title={t('settings.deleteAccount.title')}
            titleColor="error"
            leading={<Icon name="trash-outline" color="error" />}
            onPress={() => openDestination({ name: 'DeleteAccount', params: undefined })}
          />
        )}
      </Card>
      {isChild && <Notice message={t('settings.deleteAccount.childNote')} />}
    </Screen>
  );
}

function LinkRow({ icon, title, screen }: { icon: IconName; title: string; screen: LinkedScreen }) {
  return (
    <Row
      title={title}
      leading={<Icon name={icon} />}
      hasChevron
      onPress={() => openDestination({ name: screen, params: undefined })}
    />
  );
}
