import ChartLine from 'lucide-react-native/icons/chart-line';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { formatNearDate } from '@/domain/calendar';
import type { Exercise } from '@/domain/model';
import { sessionsOf } from '@/domain/progress/exerciseHistory';
import { describeRecord, standingRecords } from '@/domain/progress/records';
import { MonthSpan } from '@/state/MonthSpan';
import { BelowTheFold } from '@/ui/belowTheFold';
import { ListRow, ListSection } from '@/ui/ListRow';
import { EmptyState, Loading } from '@/ui/notices';
import { useMonths } from '../useMonths';
import { useStores } from '../useStores';
import { PastSessions } from './PastSessions';
import { TrendCard } from './TrendCard';

const Records = observer(function Records({ exercise }: { exercise: Exercise }) {
  const { db, settings, clock } = useStores();
  const records = standingRecords(exercise, db.exerciseSummaries[exercise.id]);
  if (records.length === 0) return null;
  return (
    <ListSection title="Records">
      {records.map(({ kind, value, date }) => {
        const record = describeRecord(kind, value, exercise, settings.current.unitSystem);
        return (
          <ListRow
            key={kind}
            title={record.label}
            subtitle={formatNearDate(date, clock.today)}
            value={record.value}
          />
        );
      })}
    </ListSection>
  );
});

const History = observer(function History({ exercise }: { exercise: Exercise }) {
  const { db } = useStores();
  const months = useMonths(useMemo(() => new MonthSpan(db, 'all'), [db]));
  const sessions = useMemo(() => sessionsOf(months ?? [], exercise.id), [months, exercise.id]);
  if (sessions.length === 0) return <Loading />;
  return (
    <>
      <TrendCard exercise={exercise} sessions={sessions} />
      <BelowTheFold>
        <Records exercise={exercise} />
        <PastSessions exercise={exercise} sessions={sessions} />
      </BelowTheFold>
    </>
  );
});

/** An exercise's trend, records and past sessions, for inside a scrolling screen. */
export const ExerciseHistory = observer(function ExerciseHistory({ exerciseId }: { exerciseId: string }) {
  const { db, catalog } = useStores();
  if (db.exerciseSummaries[exerciseId]) return <History exercise={catalog.exercise(exerciseId)} />;
  return (
    <EmptyState
      icon={ChartLine}
      title="No history yet"
      message="Finish a workout with this exercise to see its trend and records."
    />
  );
});
