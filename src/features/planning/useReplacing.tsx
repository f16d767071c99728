import { useEffect, useState, type ReactNode } from 'react';
import type { IsoDate, WorkoutRef } from '@/domain/model';
import { countOf } from '@/domain/text';
import type { PlanningStore } from '@/state/planning/PlanningStore';
import { SwitchRow } from '@/ui/fields/SwitchRow';
import { showError } from '@/ui/toast';

/** Offers to clear what is already planned on the days that a plan would cover. Call it from an observer. */
export function useReplacing(
  planning: PlanningStore,
  from: IsoDate,
  to: IsoDate,
): { replacing: readonly WorkoutRef[]; replaceSwitch: ReactNode } {
  const [replaces, setReplaces] = useState(false);
  useEffect(() => void planning.loadPlannedBetween(from, to).catch(showError), [planning, from, to]);
  const planned = planning.replaceableBetween(from, to);
  const count = countOf(planned.length, 'planned workout');
  return {
    replacing: replaces ? planned : [],
    replaceSwitch: planned.length > 0 && (
      <SwitchRow
        label="Replace what is planned"
        detail={replaces ? `Deletes ${count}` : `${count} in these weeks`}
        value={replaces}
        onChange={setReplaces}
      />
    ),
  };
}
