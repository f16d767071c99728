import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { GoalsScreen } from '@/features/goals';
import { LibraryScreen } from '@/features/library';
import type { TabRoutes } from '@/features/routes';
import { ResumeBar } from '@/features/session';
import { SettingsScreen } from '@/features/settings';
import { WeekScreen } from '@/features/week';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import { columnStyle } from '@/ui/Screen';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { CrashBoundary } from './CrashBoundary';
import { Scene } from './scenes';
import { WarmUp } from './WarmUp';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Week', icon: CalendarDays, screen: WeekScreen },
  { name: 'Library', icon: BookOpen, screen: LibraryScreen },
  { name: 'Goals', icon: Target, screen: GoalsScreen },
  { name: 'Settings', icon: Settings, screen: SettingsScreen },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Box style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ResumeBar />
      <Box role="tablist" aria-label="Sections" style={[columnStyle, styles.tabs]}>
        {TABS.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'text' : 'muted';
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Tappable key={name} role="tab" aria-selected={isSelected} style={styles.tab} onPress={open}>
              <Icon glyph={icon} size={23} tone={tone} strokeWidth={isSelected ? 2.3 : 1.8} />
              <Text
                variant="small"
                tone={tone}
                maxFontSizeMultiplier={1.3}
                style={isSelected && styles.selected}
              >
                {name}
              </Text>
            </Tappable>
          );
        })}
      </Box>
    </Box>
  );
}

export function Tabs(): ReactElement {
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <Scene>
            <CrashBoundary>{children}</CrashBoundary>
          </Scene>
        )}
      >
        {TABS.map(({ name, screen }) => (
          <Tab.Screen key={name} name={name} component={screen} />
        ))}
      </Tab.Navigator>
      <WarmUp />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: space.xxs },
  selected: { fontWeight: '600' },
}));
