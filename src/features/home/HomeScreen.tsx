import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard, Screen, Text } from '@/components';
import { formatDate } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useCurrentMember, useFamily } from '@/store/records';

export function HomeScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const member = useCurrentMember();
  return (
    <Screen title={useFamily().name}>
      <HeroCard>
        <View>
          <Text variant="detail" color="onBrand">
            {formatDate(now, 'long')}
          </Text>
          <Text role="heading" variant="title" color="onBrand">
            {t('home.welcome', { name: member.display_name })}
          </Text>
        </View>
      </HeroCard>
    </Screen>
  );
}
