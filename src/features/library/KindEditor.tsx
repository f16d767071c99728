import { useState, type ReactElement } from 'react';
import type { Kind } from '@/domain/library/references';
import type { Category, WorkoutType } from '@/domain/model';
import { useDismiss } from '@/ui/overlay/overlays';
import { useRoomFor } from '../paywall';
import { useStores } from '../useStores';
import { LookFields, type Look } from './LookFields';
import { NameSheet } from './NameSheet';

export const KIND_NOUNS: Record<Kind, string> = { types: 'type', categories: 'category' };

const FIRST_LOOK: Look = { icon: 'activity', color: 'teal' };

/** Makes or edits a type or a category. Only a type has a look. */
export function KindEditor({ kind, item }: { kind: Kind; item?: WorkoutType | Category }): ReactElement {
  const { library } = useStores();
  const dismiss = useDismiss();
  const roomFor = useRoomFor();
  const [draft] = useState(() => item ?? { ...library.stamp(), name: '' });
  const firstLook = item && 'icon' in item ? item : FIRST_LOOK;
  const [look, setLook] = useState<Look>(firstLook);

  async function save(name: string): Promise<void> {
    if (!item && !(await roomFor(kind))) return;
    if (kind === 'types') library.saveType({ ...draft, ...look, name });
    else library.saveCategory({ ...draft, name });
    dismiss();
  }

  return (
    <NameSheet
      title={`${item ? 'Edit' : 'New'} ${KIND_NOUNS[kind]}`}
      initialName={draft.name}
      problemOf={(name) => library.problemWithName(kind, { ...draft, name })}
      isChanged={look !== firstLook}
      onSave={save}
    >
      {kind === 'types' && <LookFields look={look} onChange={setLook} />}
    </NameSheet>
  );
}
