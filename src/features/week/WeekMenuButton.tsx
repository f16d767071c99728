import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { observer } from 'mobx-react-lite';
import { formatWeek } from '@/domain/calendar';
import { IconButton } from '@/ui/Button';
import { showMenu } from '@/ui/overlay/dialogs';
import { usePlanningMenu } from '../planning';
import { useQuickLog } from '../recap';
import { useStores } from '../useStores';

export const WeekMenuButton = observer(function WeekMenuButton() {
  const { week } = useStores();
  const planningItems = usePlanningMenu(week.firstDay);
  const quickLog = useQuickLog();
  const logItem = {
    label: 'Log a workout',
    detail: 'One that was not planned',
    icon: CircleCheck,
    onPress: () => quickLog(week.selectedDate),
  };
  return (
    <IconButton
      label="More for this week"
      icon={Ellipsis}
      onPress={() => showMenu(formatWeek(week.firstDay), [logItem, ...planningItems()])}
    />
  );
});
