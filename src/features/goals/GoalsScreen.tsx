import { useNavigationState } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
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

export function GoalsScreen(): ReactElement {
  const [segment, setSegment] = useState<'goals' | 'progress'>('goals');
  const navigator = useNavigator();
  const editor = useGoalEditor();
  // A tab stays mounted behind the others, where it would work out its figures at every edit of the week.
  const isOpen = useNavigationState(({ routes, index }) => routes[index]?.name === 'Goals');
  const action =
    segment === 'goals' ? (
      <IconButton label="New goal" icon={Plus} onPress={editor.create} />
    ) : (
      <IconButton label="Search workouts" icon={Search} onPress={() => navigator.navigate('HistorySearch')} />
    );
  return (
    <Screen title="Goals" actions={action}>
      <Segmented tabs label="View" options={SEGMENTS} value={segment} onChange={setSegment} />
      {isOpen && segment === 'goals' && <GoalList />}
      <ProgressSegment isShown={isOpen && segment === 'progress'} />
    </Screen>
  );
}
