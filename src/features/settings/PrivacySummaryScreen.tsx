import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  HeroCard,
  type IconName,
  IconTile,
  Row,
  Screen,
  SectionTitle,
  Text,
} from '@/components';
import { openLegalPage } from '@/features/onboarding/legalPages';
import type { en } from '@/i18n/en';
import type { AccentName } from '@/theme';

type Strings = typeof en.settings.privacy;

interface SummarySection {
  key: keyof Strings['sections'];
  topics: { key: keyof Strings['topics']; icon: IconName; accent: AccentName }[];
}

const SECTIONS: SummarySection[] = [
  {
    key: 'visibility',
    topics: [
      { key: 'plans', icon: 'calendar', accent: 'calendar' },
      { key: 'chat', icon: 'chatbubbles', accent: 'tasks' },
      { key: 'notes', icon: 'document-text', accent: 'notes' },
      { key: 'care', icon: 'medkit', accent: 'health' },
      { key: 'location', icon: 'location', accent: 'safety' },
    ],
  },
  {
    key: 'retention',
    topics: [
      { key: 'content', icon: 'server', accent: 'school' },
      { key: 'positions', icon: 'time', accent: 'safety' },
      { key: 'deletion', icon: 'trash', accent: 'health' },
      { key: 'analytics', icon: 'stats-chart', accent: 'routines' },
      { key: 'crashes', icon: 'bug', accent: 'rewards' },
    ],
  },
];

export function PrivacySummaryScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <HeroCard>
        <Text role="heading" variant="title" color="onBrand">
          {t('settings.privacy.heading')}
        </Text>
        <Text variant="detail" color="onBrand">
          {t('settings.privacy.introduction')}
        </Text>
      </HeroCard>
      {SECTIONS.map((section) => (
        <Fragment key={section.key}>
          <SectionTitle title={t(`settings.privacy.sections.${section.key}`)} />
          <Card>
            {section.topics.map(({ key, icon, accent }) => (
              <Row
                key={key}
                title={t(`settings.privacy.topics.${key}.title`)}
                leading={<IconTile name={icon} color={accent} />}
              >
                <Text variant="detail" color="secondaryText">
                  {t(`settings.privacy.topics.${key}.text`)}
                </Text>
              </Row>
            ))}
          </Card>
        </Fragment>
      ))}
      <Button
        variant="tinted"
        icon="open-outline"
        label={t('settings.privacy.policy')}
        onPress={() => openLegalPage('privacy')}
      />
    </Screen>
  );
}
