import { billingFeature } from '@/features/billing/feature';
import { calendarFeature } from '@/features/calendar/feature';
import { chatFeature } from '@/features/chat/feature';
import { healthFeature } from '@/features/health/feature';
import { homeFeature } from '@/features/home/feature';
import { listsFeature } from '@/features/lists/feature';
import { mediaFeature } from '@/features/media/feature';
import { membersFeature } from '@/features/members/feature';
import { notesFeature } from '@/features/notes/feature';
import { notificationsFeature } from '@/features/notifications/feature';
import { onboardingFeature } from '@/features/onboarding/feature';
import { rewardsFeature } from '@/features/rewards/feature';
import { routinesFeature } from '@/features/routines/feature';
import { safetyFeature } from '@/features/safety/feature';
import { schoolFeature } from '@/features/school/feature';
import { searchFeature } from '@/features/search/feature';
import { settingsFeature } from '@/features/settings/feature';
import { syncFeature } from '@/features/sync/feature';
import { tasksFeature } from '@/features/tasks/feature';
import { transferFeature } from '@/features/transfer/feature';
import type { Feature } from '@/lib/feature';

/** Tabs and the tiles on More appear in this order. */
export const FEATURES: readonly Feature[] = [
  homeFeature,
  calendarFeature,
  tasksFeature,
  chatFeature,
  listsFeature,
  routinesFeature,
  rewardsFeature,
  schoolFeature,
  healthFeature,
  safetyFeature,
  notesFeature,
  membersFeature,
  notificationsFeature,
  billingFeature,
  mediaFeature,
  searchFeature,
  settingsFeature,
  transferFeature,
  onboardingFeature,
  syncFeature,
];

export const TILES = FEATURES.flatMap(({ tile }) => tile ?? []);
