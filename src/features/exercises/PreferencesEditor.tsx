import { useState, type ReactElement } from 'react';
import { isDeepEqual } from 'remeda';
import { exercisePreferenceSchema, notesSchema, problemWith, type Exercise } from '@/domain/model';
import { useProblems } from '@/ui/fields/NumberField';
import { useDismiss } from '@/ui/overlay/overlays';
import { FormSheet } from '../FormSheet';
import { useStores } from '../useStores';
import { PreferenceFields } from './PreferenceFields';

export function PreferencesEditor({ exercise }: { exercise: Exercise }): ReactElement {
  const { library } = useStores();
  const dismiss = useDismiss();
  const problems = useProblems();
  const initial = exercisePreferenceSchema.parse(exercise);
  const [draft, setDraft] = useState(initial);

  function save(): void {
    library.setPreferences(exercise.id, draft);
    dismiss();
  }

  return (
    <FormSheet
      title="Your preferences"
      subtitle={exercise.name}
      isChanged={!isDeepEqual(draft, initial) || problems.first !== null}
      problem={problems.first ?? problemWith(notesSchema, draft.notes)}
      onSave={save}
    >
      {() => (
        <PreferenceFields
          values={draft}
          onChange={(values) => setDraft((current) => ({ ...current, ...values }))}
          onRestProblem={problems.of('rest')}
        />
      )}
    </FormSheet>
  );
}
