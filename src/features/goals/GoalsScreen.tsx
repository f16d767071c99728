import { useNavigationState } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { memo, useState, type ReactElement } from 'react';
import { Freeze } from 'react-freeze';
import { IconButton } from '@/ui/Button';
import { Segmented } from '@/ui/fields/Segmented';
import { Screen } from '@/ui/Screen';
import { ProgressSegment } from '../progress';
import { useNavigator } from '../routes';
import { GoalList } from './GoalList';
import { useGoalEditor } from './useGoalEditor';

const SEGMENTS = [
  { value: 'goals', label: 'Goals' },
  { value: 'progress', label: 'Progress' },
] as const;

const Segments = memo(function Segments() {
  const [segment, setSegment] = useState<'goals' | 'progress'>('goals');
  const navigator = useNavigator();
  const editor = useGoalEditor();
  const action =
    segment === 'goals' ? (
      <IconButton label="New goal" icon={Plus} onPress={editor.create} />
    ) : (
      <IconButton label="Search workouts" icon={Search} onPress={() => navigator.navigate('HistorySearch')} />
    );
  return (
    <Screen title="Goals" actions={action}>
      <Segmented tabs label="View" options={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'goals' && <GoalList />}
      <ProgressSegment isShown={segment === 'progress'} />
    </Screen>
  );
});

/** A tab stays mounted behind the others. Frozen there, it keeps its place and does no work as the week is edited. */
export function GoalsScreen(): ReactElement {
  const isOpen = useNavigationState(({ routes, index }) => routes[index]?.name === 'Goals');
  return (
    <Freeze freeze={!isOpen}>
      <Segments />
    </Freeze>
  );
}
