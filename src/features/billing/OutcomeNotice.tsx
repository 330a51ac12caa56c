import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Outcome } from './purchases';

import { type IconName, Notice, useAnnouncement } from '@/components';
import type { ColorName } from '@/theme';

const SUCCESS = { icon: 'checkmark-circle', color: 'lists' } as const;
const WAITING = { icon: 'time-outline', color: 'rewards' } as const;
const FAILURE = { icon: 'alert-circle-outline', color: 'error' } as const;

const APPEARANCES: Record<Outcome['type'], { icon?: IconName; color?: ColorName }> = {
  purchased: SUCCESS,
  restored: SUCCESS,
  changeScheduled: SUCCESS,
  pending: WAITING,
  unconfirmed: WAITING,
  purchaseCancelled: {},
  restoreCancelled: {},
  nothingToRestore: {},
  purchaseFailed: FAILURE,
  restoreFailed: FAILURE,
  offline: FAILURE,
  refused: FAILURE,
};

export function OutcomeNotice({ outcome }: { outcome: Outcome }) {
  const { t } = useTranslation();
  const tier = 'tier' in outcome ? t(`billing.tiers.${outcome.tier}`) : '';
  const message =
    outcome.type === 'refused' ? outcome.message : t(`billing.outcomes.${outcome.type}`, { tier });
  useAnnouncement(message);
  return (
    <View aria-live="polite">
      <Notice message={message} {...APPEARANCES[outcome.type]} />
    </View>
  );
}
