import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { weekDates } from '@/domain/calendar';
import type { IsoDate, LaidPlan } from '@/domain/model';
import { workoutsIn } from '@/domain/workout/days';
import type { Stores } from '@/state/Stores';
import { Button } from '@/ui/Button';
import type { MenuItem } from '@/ui/overlay/dialogs';
import { useStores } from '../useStores';
import { loadSheets } from './loadSheets';

/** Plans of one name are numbered in the order that they were laid. */
function removeLabel(plan: LaidPlan, plans: readonly LaidPlan[]): string {
  const same = plans.filter(({ name }) => name === plan.name);
  const place = same.length > 1 ? ` (${same.indexOf(plan) + 1} of ${same.length})` : '';
  return `Remove “${plan.name}”${place}`;
}

function planningMenu(stores: Stores, firstDay: IsoDate): MenuItem[] {
  const workouts = workoutsIn(stores.workouts.days(weekDates(firstDay)));
  const plans = stores.db
    .get('plans')
    .filter(({ id }) => workouts.some(({ planId, status }) => planId === id && status === 'planned'));
  const items: (MenuItem | false)[] = [
    workouts.length > 0 && {
      label: 'Repeat this week',
      icon: Repeat,
      onPress: async () => (await loadSheets()).openRepeat(stores, firstDay),
    },
    {
      label: 'Start a plan',
      icon: CalendarRange,
      onPress: async () => (await loadSheets()).openPlans(stores, firstDay),
    },
    {
      label: 'Shift workouts',
      icon: CalendarArrowDown,
      onPress: async () => (await loadSheets()).openShift(stores),
    },
    stores.settings.current.hints &&
      workouts.length > 0 && {
        label: 'Tidy my week',
        icon: WandSparkles,
        onPress: async () => (await loadSheets()).openHints(stores, firstDay),
      },
    ...plans.map((plan) => ({
      label: removeLabel(plan, plans),
      icon: CalendarX,
      destructive: true,
      onPress: async () => (await loadSheets()).openRemovePlan(stores, plan),
    })),
  ];
  return items.filter((item) => item !== false);
}

/** Gives the items of the week's menu that apply to it when it is opened. */
export function usePlanningMenu(firstDay: IsoDate): () => MenuItem[] {
  const stores = useStores();
  return () => planningMenu(stores, firstDay);
}

export function EmptyWeekOffer({ firstDay }: { firstDay: IsoDate }): ReactElement {
  const stores = useStores();
  return (
    <Button
      label="Start a plan"
      icon={CalendarRange}
      onPress={async () => (await loadSheets()).openPlans(stores, firstDay)}
    />
  );
}
