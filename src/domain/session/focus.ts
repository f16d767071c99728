import { firstBy } from 'remeda';
import type { Entry } from '../model';
import { nextStep, stepsOf, type Step } from './order';

export interface Focus {
  /** The exercise that the live screen shows open. */
  entryId: string | undefined;
  /** The set in it to do now. */
  setId: string | undefined;
  isAllDone: boolean;
}

/** The exercise that the user picked, else the one being played or with the next set, else the one that was ticked last. */
export function focusOf(entries: readonly Entry[], pickedId: string | undefined, played?: Step): Focus {
  const next = played ?? nextStep(entries);
  const isAllDone = !next && entries.length > 0;
  const picked = entries.find(({ id }) => id === pickedId);
  if (picked && picked !== next?.entry)
    return { entryId: picked.id, setId: nextStep([picked])?.set.id, isAllDone };
  const step = next ?? firstBy(stepsOf(entries).toReversed(), [({ set }) => set.doneAt ?? '', 'desc']);
  return { entryId: (step?.entry ?? entries[0])?.id, setId: next?.set.id, isAllDone };
}
