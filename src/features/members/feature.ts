import { ChildPasswordScreen } from './ChildPasswordScreen';
import { DeleteChildScreen } from './DeleteChildScreen';
import { DeleteFamilyScreen } from './DeleteFamilyScreen';
import { FamilyNameEditorScreen } from './FamilyNameEditorScreen';
import { FamilySettingsScreen } from './FamilySettingsScreen';
import { FamilyTimeZoneScreen } from './FamilyTimeZoneScreen';
import { InviteCodeScreen } from './InviteCodeScreen';
import { InviteScreen } from './InviteScreen';
import { MemberEditorScreen } from './MemberEditorScreen';
import { MemberScreen } from './MemberScreen';
import { MembersScreen, useMembersSummary } from './MembersScreen';

import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface ScreenParams {
    Members: undefined;
    Member: { memberId: string };
    MemberEditor: { memberId: string } | { role: 'child' | 'pet' };
    Invite: undefined;
    InviteCode: { inviteId: string };
    ChildPassword: { memberId: string };
    DeleteChild: { memberId: string };
    FamilySettings: undefined;
    FamilyNameEditor: undefined;
    FamilyTimeZone: undefined;
    DeleteFamily: undefined;
  }
}

export const membersFeature: Feature = {
  screens: {
    Members: MembersScreen,
    Member: MemberScreen,
    Invite: InviteScreen,
    InviteCode: InviteCodeScreen,
    ChildPassword: ChildPasswordScreen,
    DeleteChild: DeleteChildScreen,
    FamilySettings: FamilySettingsScreen,
    FamilyTimeZone: FamilyTimeZoneScreen,
    DeleteFamily: DeleteFamilyScreen,
  },
  editors: { MemberEditor: MemberEditorScreen, FamilyNameEditor: FamilyNameEditorScreen },
  tile: {
    labelKey: 'members.title',
    icon: 'people-outline',
    accent: 'members',
    destination: { name: 'Members', params: undefined },
    useSummary: useMembersSummary,
  },
  notificationPresenters: {
    member_joined: {
      icon: 'person-add',
      accent: 'members',
      describe: ({ refId, actorName, t }) => ({
        title: t('members.joined', { name: actorName }),
        detail: t('members.reviewPermissions'),
        destination: { name: 'Member', params: { memberId: refId } },
      }),
    },
  },
};
