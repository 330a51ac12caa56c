import type { Category } from './types';

import type { IconName } from '@/components';
import type { Member } from '@/lib/api/types';
import { hasRole, isHouseholdMember, isParent } from '@/lib/roles';
import type { AccentName } from '@/theme';

interface CategoryDefinition {
  icon: IconName;
  accent: AccentName;
  /** False hides the switch from a member who never gets this category. */
  appliesTo(member: Member): boolean;
}

export const CATEGORIES: Record<Category, CategoryDefinition> = {
  calendar: { icon: 'calendar-outline', accent: 'calendar', appliesTo: () => true },
  tasks: {
    icon: 'checkmark-circle-outline',
    accent: 'tasks',
    appliesTo: (member) => !hasRole(member, 'observer'),
  },
  rewards: { icon: 'star-outline', accent: 'rewards', appliesTo: isHouseholdMember },
  chat: {
    icon: 'chatbubbles-outline',
    accent: 'routines',
    appliesTo: (member) =>
      hasRole(member, 'child', 'service_worker')
        ? member.permissions?.chat_enabled === true
        : isHouseholdMember(member),
  },
  health: {
    icon: 'heart-outline',
    accent: 'health',
    appliesTo: (member) => isParent(member) || member.permissions?.health_visible === true,
  },
  safety: {
    icon: 'shield-checkmark-outline',
    accent: 'safety',
    appliesTo: (member) => isParent(member) || hasRole(member, 'child'),
  },
  family: { icon: 'people-outline', accent: 'members', appliesTo: () => true },
};

export const CATEGORY_NAMES = Object.keys(CATEGORIES) as Category[];
