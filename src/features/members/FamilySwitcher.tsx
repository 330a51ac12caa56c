import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMemberships } from './useMemberships';

import { Icon, IconTile, OptionList, Sheet, Text, Touchable } from '@/components';
import { switchFamily } from '@/lib/session';
import { useCurrentMember, useFamily } from '@/store/records';
import { useSession } from '@/store/session';
import { size, spacing } from '@/theme';

/** The family's name, as Home's title. A child belongs to one family, and gets no sheet. */
export function FamilySwitcher() {
  const { t } = useTranslation();
  const family = useFamily();
  const isChild = useCurrentMember().role === 'child';
  const [isOpen, setIsOpen] = useState(false);
  const name = (
    <Text
      role="heading"
      variant="section"
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
      style={styles.name}
    >
      {family.name}
    </Text>
  );
  if (isChild) return name;
  return (
    <>
      <Touchable
        aria-label={t('members.switchFamily', { name: family.name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {name}
        <Icon name="chevron-down" color="text" size={18} />
      </Touchable>
      {isOpen && <FamilySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function FamilySheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFamilyId = useFamily().id;
  const me = useSession((state) => state.me);
  const syncedMemberships = useMemberships();

  const familyOptions = (me?.memberships ?? []).map(({ family_id, family_name }) => {
    const synced = syncedMemberships.find(({ family }) => family.id === family_id);
    return {
      value: family_id,
      label: synced?.family.name ?? family_name,
      detail: synced && t(`members.roles.${synced.member.role}`),
      leading: <IconTile name="home" />,
    };
  });

  function handleSwitch(familyId: string): void {
    onClose();
    void switchFamily(familyId);
  }

  function handleAdd(screen: 'CreateFamily' | 'JoinFamily'): void {
    onClose();
    navigation.navigate(screen);
  }

  return (
    <Sheet title={t('members.yourFamilies')} onClose={onClose}>
      <OptionList options={familyOptions} value={openFamilyId} onSelect={handleSwitch} />
      <OptionList
        onSelect={handleAdd}
        options={[
          {
            value: 'JoinFamily',
            label: t('onboarding.joinByCode'),
            leading: <IconTile name="key" color="members" />,
          },
          {
            value: 'CreateFamily',
            label: t('onboarding.createTitle'),
            leading: <IconTile name="add" color="lists" />,
          },
        ]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
  },
  name: { flexShrink: 1 },
});
