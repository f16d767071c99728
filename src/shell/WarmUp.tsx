import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { instantOf } from '@/domain/calendar';
// Only screens that load later use the exercise picker, so nothing else would list it for loading.
import '@/features/exercises';
import { LibraryScreen } from '@/features/library';
import { Summary } from '@/features/recap';
import { RestBar, SessionScreen } from '@/features/session';
import { useStores } from '@/features/useStores';
import { WorkoutScreen } from '@/features/workout';
import { preloadComponents } from '@/ui/lazyComponent';
import { Banner } from '@/ui/notices';
import { Sheet } from '@/ui/overlay/Sheet';
import { Rehearsal } from '@/ui/Rehearsal';

/** Long enough for the week to be painted first. */
const BEGIN_AFTER_MS = 400;

function EverydayScreens(): ReactElement {
  const { clock, db, week } = useStores();
  const workout = week.day(clock.today)?.[0] ?? week.workouts[0];
  return (
    <>
      {workout && (
        <>
          <SessionScreen route={{ key: 'live', name: 'Session', params: workout }} />
          <RestBar timer={{ startedAt: instantOf(0), endsAt: instantOf(1) }} />
          <Summary workout={workout} bestsBefore={db.exerciseSummaries} />
        </>
      )}
      <WorkoutScreen route={{ key: 'editor', name: 'Workout', params: workout ?? { date: clock.today } }} />
      <LibraryScreen />
      <Sheet title="" />
      <Banner title="" />
    </>
  );
}

/** Loads the other screens after launch and rehearses the everyday ones, so that no first tap waits for their code. */
export function WarmUp(): ReactNode {
  const [isRehearsing, setIsRehearsing] = useState(false);
  useEffect(() => {
    // As a transition, it gives way to any tap.
    const rehearse = (): void => startTransition(() => setIsRehearsing(true));
    const timeout = setTimeout(() => void preloadComponents().then(rehearse), BEGIN_AFTER_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    isRehearsing && (
      <Rehearsal onEnd={() => setIsRehearsing(false)}>
        <EverydayScreens />
      </Rehearsal>
    )
  );
}
