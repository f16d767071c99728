import { useNavigation, type NavigationState, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IsoDate } from '@/domain/model';

// React Navigation needs these as type aliases, which have an index signature where interfaces do not.

export type TabRoutes = { Week: undefined; Library: undefined; Goals: undefined; Settings: undefined };

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without an id, a new workout on that date. */
  Workout: { date: IsoDate; id?: string };
  Session: { id: string };
  /** Without an id, a new template. */
  Template: { id?: string };
  Exercise: { id: string };
  ManageKinds: undefined;
  Goal: { id: string };
  HistorySearch: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** Outside a screen, as in a sheet, there is no state until the first navigation. */
type Navigator = Omit<NativeStackNavigationProp<Routes>, 'getState'> & {
  getState: () => NavigationState<Routes> | undefined;
};

export function useNavigator(): Navigator {
  return useNavigation();
}
