import { observer } from 'mobx-react-lite';
import { notesSchema, problemWith, restSchema, type ExercisePreference } from '@/domain/model';
import { Field } from '@/ui/fields/Input';
import { NumberField } from '@/ui/fields/NumberField';
import { wholeFormat } from '@/ui/fields/numberFormats';
import { Segmented } from '@/ui/fields/Segmented';
import { TextField } from '@/ui/fields/TextField';
import { useStores } from '../useStores';

const UNIT_OPTIONS = [
  { value: 'inherit', label: 'As the app' },
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

interface PreferenceFieldsProps {
  values: ExercisePreference;
  onChange: (values: Partial<ExercisePreference>) => void;
  onRestProblem: (problem: string | null) => void;
}

/** The three things that can be set on any exercise, built-in or not. */
export const PreferenceFields = observer(function PreferenceFields({
  values,
  onChange,
  onRestProblem,
}: PreferenceFieldsProps) {
  const { defaultRestSec } = useStores().settings.current;
  return (
    <>
      <Field label="Units">
        <Segmented
          label="Units"
          options={UNIT_OPTIONS}
          value={values.unitOverride}
          onChange={(unitOverride) => onChange({ unitOverride })}
        />
      </Field>
      <NumberField
        label="Default rest"
        unit="seconds"
        hint={`Blank follows Settings (${defaultRestSec} s). 0 means no timer.`}
        placeholder={String(defaultRestSec)}
        schema={restSchema}
        format={wholeFormat}
        value={values.defaultRestSec}
        onChange={(seconds) => onChange({ defaultRestSec: seconds })}
        onProblem={onRestProblem}
      />
      <TextField
        multiline
        label="Notes"
        placeholder="Seat height, grip, what to watch"
        value={values.notes}
        error={problemWith(notesSchema, values.notes)}
        onChangeText={(notes) => onChange({ notes })}
      />
    </>
  );
});
