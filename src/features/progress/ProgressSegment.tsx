import ChartColumn from 'lucide-react-native/icons/chart-column';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { ProgressStore } from '@/state/ProgressStore';
import { BelowTheFold } from '@/ui/belowTheFold';
import { EmptyState, Loading } from '@/ui/notices';
import { useMonths } from '../useMonths';
import { useStores } from '../useStores';
import { ConsistencyCard } from './ConsistencyCard';
import { LoadCard } from './LoadCard';
import { MusclesCard } from './MusclesCard';
import { RangePicker } from './RangePicker';
import { RecentRecords } from './RecentRecords';
import { TotalsCard } from './TotalsCard';

const Figures = observer(function Figures({ progress }: { progress: ProgressStore }) {
  const { range } = progress;
  if (!useMonths(progress.span)) return <Loading />;
  const hasWorkouts = progress.completed.length > 0;
  return (
    <>
      {hasWorkouts ? (
        // A touched value belongs to the range it was touched in.
        <TotalsCard key={`totals ${range}`} progress={progress} />
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={range === 'all' ? 'No completed workouts yet' : 'No completed workouts in this range'}
          message="Finish a workout, or import your history in Settings, and your training shows up here."
        />
      )}
      <BelowTheFold>
        <LoadCard key={`load ${range}`} progress={progress} />
        <ConsistencyCard progress={progress} />
        <MusclesCard progress={progress} />
        <RecentRecords progress={progress} />
      </BelowTheFold>
    </>
  );
});

const Progress = observer(function Progress({ progress }: { progress: ProgressStore }) {
  return (
    <>
      <RangePicker value={progress.range} onChange={(range) => progress.show({ range })} />
      <Figures progress={progress} />
    </>
  );
});

/** While hidden it works nothing out, and remembers what it was showing. */
export function ProgressSegment({ isShown }: { isShown: boolean }): ReactNode {
  const stores = useStores();
  const [progress] = useState(() => new ProgressStore(stores));
  return isShown && <Progress progress={progress} />;
}
