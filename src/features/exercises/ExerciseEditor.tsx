import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { isDeepEqual } from 'remeda';
import { withMeasure, withTypeFollowed } from '@/domain/library/exerciseDraft';
import { MEASURE_LABELS } from '@/domain/library/labels';
import { notesSchema, problemWith, type Exercise } from '@/domain/model';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/fields/Input';
import { useProblems } from '@/ui/fields/NumberField';
import { Segmented } from '@/ui/fields/Segmented';
import { TextField } from '@/ui/fields/TextField';
import { Row } from '@/ui/layout';
import { openOverlay } from '@/ui/overlay/overlays';
import { FormSheet } from '../FormSheet';
import { CategoryField, TypeField } from '../kindFields';
import { useStores } from '../useStores';
import { DetailFields } from './DetailFields';
import { PreferenceFields } from './PreferenceFields';

const MEASURES = [
  { value: 'strength', label: 'Strength' },
  { value: 'endurance', label: 'Endurance' },
  { value: 'time', label: 'Time only' },
] as const;

interface ExerciseEditorProps {
  initial: Exercise;
  onSaved: (exercise: Exercise) => void;
}

function ExerciseEditor({ initial, onSaved }: ExerciseEditorProps): ReactElement {
  const { db, catalog, library } = useStores();
  const [draft, setDraft] = useState(initial);
  const [showsDetails, setShowsDetails] = useState(false);
  const problems = useProblems();
  const isNew = !db.get('exercises').some(({ id }) => id === initial.id);
  const nameProblem = library.problemWithName('exercises', draft);
  const hidesLogged = draft.measure !== initial.measure && initial.id in db.exerciseSummaries;
  const change = (values: Partial<Exercise>): void => setDraft((current) => ({ ...current, ...values }));

  function chooseType(typeId: string): void {
    setDraft(isNew ? withTypeFollowed(draft, typeId, catalog.exercises) : { ...draft, typeId });
  }

  function save(): void {
    library.saveExercise(draft);
    onSaved(draft);
  }

  return (
    <FormSheet
      title={isNew ? 'New exercise' : 'Edit exercise'}
      hasAutoFocus={initial.name === ''}
      isChanged={!isDeepEqual(draft, initial) || problems.first !== null}
      problem={nameProblem ?? problems.first ?? problemWith(notesSchema, draft.notes)}
      onSave={save}
    >
      {(wasTried) => (
        <>
          <TextField
            label="Name"
            autoFocus={initial.name === ''}
            autoCapitalize="words"
            value={draft.name}
            error={wasTried ? nameProblem : null}
            onChangeText={(name) => change({ name })}
          />
          <Row top>
            <TypeField grow value={draft.typeId} onChange={chooseType} />
            <CategoryField grow value={draft.categoryId} onChange={(categoryId) => change({ categoryId })} />
          </Row>
          <Field
            label="Measured as"
            hint={`${MEASURE_LABELS[draft.measure]}.${hidesLogged ? ' Past sets keep their values, but only these can be edited.' : ''}`}
          >
            <Segmented
              label="Measured as"
              options={MEASURES}
              value={draft.measure}
              onChange={(measure) => setDraft(withMeasure(draft, measure))}
            />
          </Field>
          <PreferenceFields values={draft} onChange={change} onRestProblem={problems.of('rest')} />
          {showsDetails ? (
            <DetailFields exercise={draft} onChange={setDraft} />
          ) : (
            <Button
              look="plain"
              label="Equipment, muscle and more"
              icon={ChevronDown}
              onPress={() => setShowsDetails(true)}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}

/** Resolves with the exercise once it is saved, or with nothing if the editor is closed. */
export function openExerciseEditor(initial: Exercise): Promise<Exercise | undefined> {
  return openOverlay<Exercise>((close) => <ExerciseEditor initial={initial} onSaved={close} />);
}
