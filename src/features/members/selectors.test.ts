import { buildFamily, buildMember } from '../../../dev/testing/records';

import { getAdjustablePermissions, getSelectableRoles, type Invite } from './roles';
import { groupMembers, requiresTransfer, selectOpenInvites } from './selectors';
import { describeTimeZone, filterTimeZones } from './timeZones';

const owner = buildMember();
const family = buildFamily({ owner_user_id: owner.user_id! });

function buildInvite(fields: Partial<Invite>): Invite {
  return {
    id: 'invite',
    code: 'ACDE3467',
    role: 'adult',
    expires_at: '2027-01-17T09:00:00Z',
    member_id: null,
    used_by_member_id: null,
    ...fields,
  };
}

test('members are grouped by role, without empty groups', () => {
  const pet = buildMember({ role: 'pet' });

  expect(groupMembers([pet, owner])).toEqual([
    ['adults', [owner]],
    ['pets', [pet]],
  ]);
});

test('used and expired invites are not open', () => {
  const invites = [
    buildInvite({ id: 'open' }),
    buildInvite({ id: 'used', used_by_member_id: owner.id }),
    buildInvite({ id: 'expired', expires_at: '2027-01-09T09:00:00.5Z' }),
  ];

  const openInvites = selectOpenInvites(invites, new Date('2027-01-10T09:00:00Z'));

  expect(openInvites.map(({ id }) => id)).toEqual(['open']);
});

test('an adult is offered neither the child role nor the pet role', () => {
  const roles = getSelectableRoles(buildMember({ role: 'adult' }), family);

  expect(roles).toEqual(['co_parent', 'adult', 'service_worker', 'observer', 'parent']);
});

test.each([
  ['the owner', owner],
  ['a child without a login', buildMember({ role: 'child', user_id: null })],
  ['a child with a username', buildMember({ role: 'child', username: 'lena' })],
])('%s is offered no other role', (_name, member) => {
  expect(getSelectableRoles(member, family)).toEqual([member.role]);
});

test.each([
  ['adult', ['health_visible']],
  ['service_worker', ['chat_enabled']],
  ['observer', []],
  ['co_parent', []],
] as const)('the role %s has the switches %j', (role, expectedNames) => {
  expect(getAdjustablePermissions(buildMember({ role }))).toEqual(expectedNames);
});

test('only an owner with other members must transfer', () => {
  const other = buildMember();

  expect([
    requiresTransfer({ family, member: owner, activeMembers: [owner, other] }),
    requiresTransfer({ family, member: owner, activeMembers: [owner] }),
    requiresTransfer({ family, member: other, activeMembers: [owner, other] }),
  ]).toEqual([true, false, false]);
});

test('a time zone is shown as its city and region', () => {
  expect(describeTimeZone('America/Argentina/Buenos_Aires')).toEqual({
    city: 'Buenos Aires',
    region: 'America, Argentina',
  });
});

test('time zone search ignores case, accents and underscores', () => {
  const names = ['America/Sao_Paulo', 'Europe/Berlin'];

  expect(filterTimeZones(names, 'são p')).toEqual(['America/Sao_Paulo']);
});
