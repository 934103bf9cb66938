import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SymbolIcon, type SymbolName } from '../../src/components/ui';
import { colors, sizes, spacing, typography } from '../../src/theme';

const TABS: { routeName: string; title: string; symbol: SymbolName }[] = [
  { routeName: 'index', title: 'Lab', symbol: 'lab' },
  { routeName: 'projects', title: 'Projects', symbol: 'projects' },
  { routeName: 'calendar', title: 'Calendar', symbol: 'calendar' },
  { routeName: 'recipes', title: 'Recipes', symbol: 'recipes' },
  { routeName: 'insights', title: 'Insights', symbol: 'insights' },
];

export default function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        // As in the system tab bars: five labels have no room to grow.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.captionStrong,
        tabBarStyle: [styles.tabBar, { height: sizes.row + spacing.xs + insets.bottom }],
      }}
    >
      {TABS.map(({ routeName, title, symbol }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <SymbolIcon name={symbol} size="lg" color={focused ? 'primary' : 'textSecondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  tabBar: { borderTopColor: colors.border, backgroundColor: colors.card },
});
