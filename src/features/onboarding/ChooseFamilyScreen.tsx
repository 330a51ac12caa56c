import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, HeroCard, IconButton, IconTile, Row, Screen, Text } from '@/components';
import { useSession } from '@/store/session';

/** The start screen of a user who has no family. */
export function ChooseFamilyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useSession((state) => state.me);
  return (
    <Screen
      title="Porchlight"
      backIcon="none"
      actions={
        <IconButton
          icon="settings-outline"
          label={t('more.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <HeroCard>
        <Text role="heading" variant="title" color="onBrand">
          {t('onboarding.chooseTitle')}
        </Text>
        <Text variant="detail" color="onBrand">
          {t('onboarding.signedInAs', { login: me?.username })}
        </Text>
      </HeroCard>
      {!me?.is_username_account && (
        <Card>
          <Row
            title={t('onboarding.createTitle')}
            detail={t('onboarding.createDetail')}
            leading={<IconTile name="home" size={48} />}
            hasChevron
            onPress={() => navigation.navigate('CreateFamily')}
          />
        </Card>
      )}
      <Card>
        <Row
          title={t('onboarding.joinByCode')}
          detail={t('onboarding.joinDetail')}
          leading={<IconTile name="key" color="members" size={48} />}
          hasChevron
          onPress={() => navigation.navigate('JoinFamily')}
        />
      </Card>
    </Screen>
  );
}
