import { observer } from 'mobx-react-lite';
import type { Dispatch, SetStateAction } from 'react';
import { StyleSheet } from 'react-native';
import { entries } from 'remeda';
import { withMetric, withRepeat, type GoalDraft, type GoalProblems } from '@/domain/goals/draft';
import { METRICS, usualUnit } from '@/domain/goals/metrics';
import type { GoalMetric, GoalUnit } from '@/domain/model';
import { Chip } from '@/ui/fields/Chip';
import { Field } from '@/ui/fields/Input';
import { Segmented } from '@/ui/fields/Segmented';
import { TextField } from '@/ui/fields/TextField';
import { Row } from '@/ui/layout';
import { space } from '@/ui/tokens';
import { DateField } from '../dates';
import { useStores } from '../useStores';
import { EndDateField } from './EndDateField';
import { ScopeField } from './ScopeField';
import { TargetFields } from './TargetFields';

const REPEATS = [
  { value: undefined, label: 'Once' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

interface GoalFieldsProps {
  draft: GoalDraft;
  errors: GoalProblems;
  setDraft: Dispatch<SetStateAction<GoalDraft>>;
}

export const GoalFields = observer(function GoalFields({ draft, errors, setDraft }: GoalFieldsProps) {
  const { catalog, settings } = useStores();
  const change = (values: Partial<GoalDraft>): void => setDraft((current) => ({ ...current, ...values }));
  const unitFor = (metric: GoalMetric, exerciseId: string | null): GoalUnit =>
    usualUnit(metric, exerciseId === null ? null : catalog.exercise(exerciseId), settings.current.unitSystem);
  return (
    <>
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
      <TargetFields draft={draft} error={errors.target} onChange={change} />
      <Field label="Repeat">
        <Segmented
          label="Repeat"
          options={REPEATS}
          value={draft.repeat}
          onChange={(repeat) => setDraft(withRepeat(draft, repeat, settings.current.weekStart))}
        />
      </Field>
      <Row top wrap>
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
    </>
  );
});

const styles = StyleSheet.create({ metric: { marginRight: space.xs } });
