import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FEATURES, TILES } from './features';

import { CountBadge, Icon, Text, Touchable } from '@/components';
import { MoreScreen } from '@/features/more/MoreScreen';
import type { TabDefinition } from '@/lib/feature';
import { useCurrentMember } from '@/store/records';
import { createStyles, radius, spacing } from '@/theme';

const Tab = createBottomTabNavigator();

const TABS: TabDefinition[] = [
  ...FEATURES.flatMap(({ tab }) => tab ?? []),
  {
    name: 'More',
    labelKey: 'more.title',
    icon: 'grid-outline',
    selectedIcon: 'grid',
    component: function MoreTab() {
      return <MoreScreen tiles={TILES} />;
    },
  },
];

export function TabNavigator() {
  const member = useCurrentMember();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.filter((tab) => tab.isVisible?.(member) ?? true).map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function handlePress(name: string): void {
    // The open tab's list listens for this event, and scrolls to its top.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.filter(({ name }) => state.routeNames.includes(name)).map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={state.routes[state.index]?.name === tab.name}
          onPress={() => handlePress(tab.name)}
        />
      ))}
    </View>
  );
}

function useNoBadge(): number {
  return 0;
}

function TabButton(props: { tab: TabDefinition; isSelected: boolean; onPress(): void }) {
  const { tab, isSelected, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { useBadgeCount = useNoBadge } = tab;
  const count = useBadgeCount();
  const label = t(tab.labelKey);
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? t('common.tabWithBadge', { label, number: count }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selected]}>
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} color={color} />
        <View style={styles.badge}>
          <CountBadge count={count} />
        </View>
      </View>
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: tints.primary },
  badge: { position: 'absolute', top: -3, left: 32 },
}));
