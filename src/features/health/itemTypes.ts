import type { HealthItemType } from './types';

import type { IconName } from '@/components';
import type { ColorName } from '@/theme';

export const ITEM_TYPES = ['allergy', 'medication', 'vaccination', 'appointment'] as const;

export const ITEM_ICONS: Record<HealthItemType, { name: IconName; color: ColorName }> = {
  allergy: { name: 'warning', color: 'error' },
  medication: { name: 'medkit', color: 'health' },
  vaccination: { name: 'bandage', color: 'school' },
  appointment: { name: 'calendar', color: 'calendar' },
};
