import type { IsoDate } from '@/domain/model';
import { useNavigator } from './routes';
import { useStores } from './useStores';

/** Goes to the Week tab, with a day selected. */
export function useShowInWeek(): (date: IsoDate) => void {
  const { week } = useStores();
  const navigator = useNavigator();
  return (date) => {
    week.select(date);
    // Naming the tab draws both navigators a second time, so it is named only when another is open.
    const stack = navigator.getParent() ?? navigator;
    const isOnWeek = !stack.getState()?.routes[0]?.state?.index;
    navigator.navigate('Tabs', isOnWeek ? undefined : { screen: 'Week' }, { pop: true });
  };
}
