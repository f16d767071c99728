import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { entries, isDeepEqual } from 'remeda';
import { goalOf, problemsWithGoal, withMetric, withRepeat, type GoalDraft } from '@/domain/goals/draft';
import { METRICS, usualUnit } from '@/domain/goals/metrics';
import type { GoalMetric, GoalUnit } from '@/domain/model';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/fields/Chip';
import { Field, FieldError } from '@/ui/fields/Input';
import { Segmented } from '@/ui/fields/Segmented';
import { TextField } from '@/ui/fields/TextField';
import { Row } from '@/ui/layout';
import { confirmDiscard } from '@/ui/overlay/dialogs';
import { Sheet } from '@/ui/overlay/Sheet';
import { space } from '@/ui/tokens';
import { DateField } from '../dates';
import { useRoomFor } from '../paywall';
import { useStores } from '../useStores';
import { AlreadyCounts } from './AlreadyCounts';
import { EndDateField } from './EndDateField';
import { ScopeField } from './ScopeField';
import { TargetFields } from './TargetFields';

const REPEATS = [
  { value: undefined, label: 'Once' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

interface GoalEditorProps {
  initial: GoalDraft;
  onClose: () => void;
}

export const GoalEditor = observer(function GoalEditor({ initial, onClose }: GoalEditorProps) {
  const { goals, catalog, settings } = useStores();
  const hasRoomFor = useRoomFor();
  const [draft, setDraft] = useState(initial);
  const [typingProblem, setTypingProblem] = useState<string | null>(null);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const change = (values: Partial<GoalDraft>): void => setDraft((current) => ({ ...current, ...values }));
  const isNew = !goals.get(initial.id);
  const goal = goalOf(draft);
  const problems = problemsWithGoal(goal, goals.all);
  const isValid = Object.keys(problems).length === 0 && !typingProblem;
  const errors = hasTriedSaving ? problems : { endDate: problems.endDate };

  const unitFor = (metric: GoalMetric, exerciseId: string | null): GoalUnit =>
    usualUnit(metric, exerciseId === null ? null : catalog.exercise(exerciseId), settings.current.unitSystem);

  async function save(): Promise<void> {
    setHasTriedSaving(true);
    if (!isValid || (isNew && !(await hasRoomFor('goals')))) return;
    goals.save(goal);
    onClose();
  }

  async function dismiss(): Promise<void> {
    if (isDeepEqual(draft, initial) || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={isNew ? 'New goal' : 'Edit goal'}
      onDismiss={dismiss}
      footer={
        <>
          {hasTriedSaving && !isValid ? (
            <FieldError message="Not saved: see the message above." />
          ) : (
            <AlreadyCounts goal={goal} />
          )}
          <Button large look="primary" label="Save" onPress={save} />
        </>
      }
    >
      <TextField
        label="Title"
        placeholder="Winter base"
        value={draft.title}
        error={errors.title}
        onChangeText={(title) => change({ title })}
      />
      <Field label="Metric" hint={METRICS[draft.metric].explanation}>
        <Row wrap role="radiogroup" aria-label="Metric" gap="xxs">
          {entries(METRICS).map(([metric, { label }]) => (
            <Chip
              key={metric}
              role="radio"
              label={label}
              isOn={metric === draft.metric}
              style={styles.metric}
              onPress={() => setDraft(withMetric(draft, metric, unitFor(metric, draft.exerciseId)))}
            />
          ))}
        </Row>
      </Field>
      <ScopeField
        value={draft}
        error={errors.scope}
        // Once a target is typed, its unit stays.
        onChange={(scope) =>
          change({
            ...scope,
            ...(draft.typedTarget === null && { unit: unitFor(draft.metric, scope.exerciseId) }),
          })
        }
      />
      <TargetFields draft={draft} error={errors.target} onChange={change} onProblem={setTypingProblem} />
      <Field label="Repeat">
        <Segmented
          label="Repeat"
          options={REPEATS}
          value={draft.repeat}
          onChange={(repeat) => setDraft(withRepeat(draft, repeat, settings.current.weekStart))}
        />
      </Field>
      <Row style={styles.dates}>
        <DateField
          grow
          label="Start date"
          value={draft.startDate}
          onChange={(startDate) => change({ startDate })}
        />
        <EndDateField
          value={draft.endDate}
          error={errors.endDate}
          onChange={(endDate) => change({ endDate })}
        />
      </Row>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  metric: { marginRight: space.xs },
  dates: { alignItems: 'flex-start' },
});
