import { useEffect, useState, type ReactNode } from 'react';
import type { WorkoutRef } from '@/domain/model';
import { includingPinned, type Cover } from '@/domain/planning/replacing';
import { countOf } from '@/domain/text';
import type { PlanningStore } from '@/state/planning/PlanningStore';
import { SwitchRow } from '@/ui/fields/SwitchRow';
import { showError } from '@/ui/toast';

/** Offers to clear what is already planned on the days that a plan would cover. Call it from an observer. */
export function useReplacing(
  planning: PlanningStore,
  { from, to, racePlan }: Cover,
): { replacing: readonly WorkoutRef[]; replaceSwitch: ReactNode } {
  const [replaces, setReplaces] = useState(false);
  useEffect(
    () => void planning.loadReplaceable({ from, to, racePlan }).catch(showError),
    [planning, from, to, racePlan],
  );
  const planned = planning.replaceable({ from, to, racePlan });
  const count = countOf(planned.length, 'planned workout');
  const where = planned.some(({ date }) => date > to)
    ? 'these weeks and the rest of the earlier plan'
    : 'these weeks';
  return {
    replacing: replaces ? planned : [],
    replaceSwitch: planned.length > 0 && (
      <SwitchRow
        label="Replace what is planned"
        detail={replaces ? `Deletes ${count}${includingPinned(planned)}` : `${count} in ${where}`}
        value={replaces}
        onChange={setReplaces}
      />
    ),
  };
}
