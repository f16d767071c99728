import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { GoalScreen } from '@/features/goals';
import { ExerciseScreen, ManageKindsScreen } from '@/features/library';
import { HistorySearchScreen } from '@/features/progress';
import type { Routes } from '@/features/routes';
import { RestOverToast, SessionScreen } from '@/features/session';
import { TemplateScreen, WorkoutScreen } from '@/features/workout';
import { OverlayHost } from '@/ui/overlay/OverlayHost';
import { useTheme } from '@/ui/theme';
import { CrashBoundary } from './CrashBoundary';
import { Scene, STACK_OPTIONS } from './scenes';
import { StorageNotices } from './StorageNotices';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

export function Navigation(): ReactElement {
  const { isDark, colors } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <StorageNotices>
          <Stack.Navigator
            screenOptions={STACK_OPTIONS}
            screenLayout={({ navigation, children }) => (
              <Scene onBack={navigation.goBack}>
                <CrashBoundary onLeave={navigation.goBack}>{children}</CrashBoundary>
              </Scene>
            )}
          >
            <Stack.Screen name="Tabs" component={Tabs} layout={({ children }) => <Scene>{children}</Scene>} />
            <Stack.Screen name="Workout" component={WorkoutScreen} />
            <Stack.Screen
              name="Session"
              component={SessionScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            <Stack.Screen name="Template" component={TemplateScreen} />
            <Stack.Screen name="Exercise" component={ExerciseScreen} />
            <Stack.Screen name="ManageKinds" component={ManageKindsScreen} />
            <Stack.Screen name="Goal" component={GoalScreen} />
            <Stack.Screen name="HistorySearch" component={HistorySearchScreen} />
          </Stack.Navigator>
        </StorageNotices>
      </OverlayHost>
      <RestOverToast />
    </NavigationContainer>
  );
}
