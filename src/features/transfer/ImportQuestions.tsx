import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { ENCODINGS } from '@/domain/transfer/encodings';
import type { Answers, Reading } from '@/domain/transfer/imported';
import { samplesOf } from '@/domain/transfer/samples';
import { needsZone } from '@/domain/transfer/zone';
import { fieldValue } from '@/domain/units';
import type { ImportDraft } from '@/state/transfer/ImportDraft';
import { Segmented } from '@/ui/fields/Segmented';
import { PickerField, SelectField } from '@/ui/fields/SelectField';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { correctMatch } from './MatchesSheet';
import { ZONE_OPTIONS } from './zones';

/** Further unknown sports are left to the list of exercises. */
const MOST_SPORTS_ASKED = 5;
const MOST_FILES_NAMED = 5;

/** Which of several files an answer is for. */
function scopeOf(asking: readonly Reading[]): string {
  const names = asking.slice(0, MOST_FILES_NAMED).map(({ fileName }) => fileName);
  const more = asking.length > names.length ? ` and ${asking.length - names.length} more` : '';
  const advice = asking.length > 1 ? ' If they differ, import them separately.' : '';
  return `Applies to ${names.join(', ')}${more}.${advice}`;
}

interface QuestionProps<Name extends keyof Answers> {
  draft: ImportDraft;
  name: Name;
  title: string;
  /** Says what in the file is unclear, given a value from it. */
  hint: (example: string) => string;
  options: (example: string) => { value: Answers[Name]; label: string }[];
  example?: string;
}

const Question = observer(function Question<Name extends keyof Answers>(props: QuestionProps<Name>) {
  const { draft, name, title, hint, options } = props;
  const asking = draft.preview.readings.filter(({ questions }) => name in questions);
  if (asking.length === 0) return null;
  const example = props.example ?? asking[0]?.questions[name] ?? '';
  return (
    <Stack gap="xs">
      <Text variant="strong">{title}</Text>
      <Text variant="caption" tone="muted">
        {hint(example)}
      </Text>
      <Segmented
        label={title}
        options={options(example)}
        value={draft.answers[name]}
        onChange={(value) => draft.answer({ [name]: value })}
      />
      {draft.preview.readings.length > 1 && (
        <Text variant="caption" tone="muted">
          {scopeOf(asking)}
        </Text>
      )}
    </Stack>
  );
});

function inUnits<Unit extends string>(
  ...units: Unit[]
): (example: string) => { value: Unit; label: string }[] {
  return (example) => units.map((value) => ({ value, label: `${example} ${value}`.trim() }));
}

/** A familiar lift, shown both ways. */
const WeightQuestion = observer(function WeightQuestion({ draft }: { draft: ImportDraft }) {
  const { readings, answers } = draft.preview;
  const [lift] = useMemo(
    () =>
      samplesOf(
        readings.filter(({ questions }) => 'weight' in questions),
        'weightKg',
        1,
      ),
    [readings],
  );
  return (
    <Question
      draft={draft}
      name="weight"
      title="Kilograms or pounds?"
      hint={() => `The file does not say. Your heaviest ${lift?.entry.name ?? 'lift'} is:`}
      example={lift && String(fieldValue(lift.set.weightKg ?? 0, answers.weight))}
      options={inUnits('kg', 'lb')}
    />
  );
});

function lacksZone(readings: readonly Reading[]): boolean {
  return readings.some(({ workouts }) => workouts.some(({ start }) => needsZone(start)));
}

/** Only what the files leave unsaid is asked. */
export const ImportQuestions = observer(function ImportQuestions({
  draft,
}: {
  draft: ImportDraft;
}): ReactElement {
  const { readings, matches } = draft.preview;
  const spelling = readings.find(({ questions }) => questions.encoding)?.questions.encoding;
  return (
    <>
      {spelling !== undefined && (
        <SelectField
          label="Alphabet"
          hint={`The file does not say. Choose another if these are misspelt: ${spelling}`}
          options={ENCODINGS}
          value={draft.answers.encoding}
          onChange={(encoding) => draft.answer({ encoding })}
        />
      )}
      <WeightQuestion draft={draft} />
      <Question
        draft={draft}
        name="distance"
        title="Kilometres or miles?"
        hint={() => 'The file gives distances with no unit.'}
        options={inUnits('km', 'mi')}
      />
      <Question
        draft={draft}
        name="pool"
        title="Swims in metres or yards?"
        hint={() => 'The file gives swims with no unit.'}
        options={inUnits('m', 'yd')}
      />
      <Question
        draft={draft}
        name="dateOrder"
        title="Day or month first?"
        hint={(example) => `The file has dates like ${example}.`}
        options={() => [
          { value: 'dayFirst', label: 'Day first' },
          { value: 'monthFirst', label: 'Month first' },
        ]}
      />
      {lacksZone(readings) && (
        <SelectField
          label="Time zone"
          hint="The times are in UTC. This decides which day a workout lands on."
          options={ZONE_OPTIONS}
          value={draft.choices.zone}
          onChange={(zone) => draft.choose({ zone })}
        />
      )}
      {matches
        .filter((match) => match.isUnknownSport)
        .slice(0, MOST_SPORTS_ASKED)
        .map((match) => (
          <PickerField
            key={match.key}
            label={match.name ? `Which sport is “${match.name}”?` : 'Which sport is this?'}
            value={match.isNew ? `${match.exercise.name} (new exercise)` : match.exercise.name}
            onPress={() => correctMatch(draft, match)}
          />
        ))}
    </>
  );
});
