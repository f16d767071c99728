import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import type { Exercise } from '@/domain/model';
import { describeSession, type PastSession } from '@/domain/progress/exerciseHistory';
import { ListSection } from '@/ui/ListRow';
import { showError } from '@/ui/toast';
import { usePages } from '../usePages';
import { useStores } from '../useStores';
import { WorkoutLineRow } from '../WorkoutLineRow';

const PAGE_SIZE = 10;

interface PastSessionsProps {
  exercise: Exercise;
  sessions: readonly PastSession[];
}

/** Each time that an exercise was done, newest first, with its sets and notes. Only the days on show are read. */
export const PastSessions = observer(function PastSessions({ exercise, sessions }: PastSessionsProps) {
  const { db, settings } = useStores();
  const { shown, moreButton } = usePages(sessions.toReversed(), PAGE_SIZE);
  const dates = shown.map(({ workout }) => workout.date).join();
  useEffect(() => void db.loadDays(dates.split(',')).catch(showError), [db, dates]);
  return (
    <>
      <ListSection title="History">
        {shown.map(({ workout: line }) => {
          const workout = db.workout(line.id);
          const note = workout && describeSession(workout, exercise, settings.current.unitSystem);
          return <WorkoutLineRow key={line.id} line={line} note={note} />;
        })}
      </ListSection>
      {moreButton}
    </>
  );
});
