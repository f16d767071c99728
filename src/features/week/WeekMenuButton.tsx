import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { observer } from 'mobx-react-lite';
import { formatWeek } from '@/domain/calendar';
import { IconButton } from '@/ui/Button';
import { showMenu } from '@/ui/overlay/dialogs';
import { usePlanningMenu } from '../planning';
import { useStores } from '../useStores';

export const WeekMenuButton = observer(function WeekMenuButton() {
  const { week } = useStores();
  const items = usePlanningMenu(week.firstDay);
  return (
    <IconButton
      label="More for this week"
      icon={Ellipsis}
      onPress={() => showMenu(formatWeek(week.firstDay), items)}
    />
  );
});
