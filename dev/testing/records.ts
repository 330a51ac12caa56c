import { randomUUID } from 'node:crypto';

import type { Family, Member, Schemas } from '@/lib/api/types';
import type { Tables } from '@/lib/sync/records';

export type Records = Schemas['SyncRecords'];

const CREATED_AT = '2027-01-01T09:00:00Z';
const UNLIMITED = { lists: null, routines: null, health_records: null };

export function buildMember(fields: Partial<Member> = {}): Member {
  return {
    id: randomUUID(),
    user_id: randomUUID(),
    role: 'parent',
    status: 'active',
    is_deleted: false,
    username: null,
    display_name: 'Amina',
    color: 'magenta',
    emoji: '👩',
    birth_year: null,
    points_balance: 0,
    permissions: {
      school_visible: true,
      chat_enabled: true,
      health_visible: true,
      safety_enabled: true,
    },
    created_at: CREATED_AT,
    ...fields,
  };
}

export function buildFamily(fields: Partial<Family> = {}): Family {
  return {
    id: randomUUID(),
    name: 'Maple House',
    owner_user_id: randomUUID(),
    time_zone: 'Europe/Berlin',
    tier: 'premium',
    tier_expires_at: null,
    tier_limits: {
      free: { members: 5, lists: 3, routines: 3, safe_places: 1, health_records: 0 },
      premium: { members: 10, safe_places: 5, ...UNLIMITED },
      family_plus: { members: 20, safe_places: 20, ...UNLIMITED },
    },
    created_at: CREATED_AT,
    ...fields,
  };
}

export function buildTables(records: Records): Tables {
  return Object.fromEntries(
    Object.entries(records).map(([name, rows]) => [
      name,
      new Map(rows.map((row) => [row.id, row])),
    ]),
  );
}
