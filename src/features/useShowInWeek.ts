import type { IsoDate } from '@/domain/model';
import { useNavigator } from './routes';
import { useStores } from './useStores';

/** Goes to the Week tab, with a day selected. */
export function useShowInWeek(): (date: IsoDate) => void {
  const { week } = useStores();
  const navigator = useNavigator();
  return (date) => {
    week.select(date);
    navigator.navigate('Tabs', { screen: 'Week' }, { pop: true });
  };
}
