import { useCallback, useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { problemWith } from '@/domain/model';
import { Field, Input, type InputProps } from './Input';
import { decimalFormat, type NumberFormat } from './numberFormats';
import { useReportedProblem, type ProblemReporter } from './problems';
import { selectOnFocus } from './selectOnFocus';

export interface NumberInputProps extends Omit<
  InputProps,
  'value' | 'onChange' | 'onChangeText' | 'onFocus'
> {
  /** In stored units. Null is blank. */
  value: number | null;
  /** Called at each keystroke that leaves a valid value. A field left untouched never calls it. */
  onChange: (value: number | null) => void;
  /** The limits, in stored units. */
  schema: z.ZodType<number>;
  format?: NumberFormat;
  required?: boolean;
  /** Told what is wrong with the text, or null once nothing is. */
  onProblem?: (problem: string | null) => void;
}

interface Draft {
  text: string;
  problem: string | null;
  valueBefore: number | null;
}

/** A bare number box. It keeps the text as typed, and keeps invalid text on screen until it is put right. */
export function NumberInput(props: NumberInputProps): ReactElement {
  const { value, onChange, schema, format = decimalFormat, required, onProblem, onBlur, ...input } = props;
  const [draft, setDraft] = useState<Draft | null>(null);
  const problem = draft?.problem ?? null;
  useReportedProblem(problem, onProblem);

  function type(typed: string): void {
    const text = format.mask?.(typed) ?? typed;
    const number = format.read(text);
    const found = number === null && !required ? null : problemWith(schema, number);
    const valueBefore = draft ? draft.valueBefore : value;
    setDraft({ text, problem: found, valueBefore });
    // On the way to a refused 1200, the field passed 120, which must not be what stays saved.
    const next = found ? valueBefore : number;
    if (next !== value) onChange(next);
  }

  // A value that was changed from outside, as by a stepper beside the field, replaces the text.
  const showsDraft = draft && (problem !== null || format.read(draft.text) === value);
  return (
    <Input
      inputMode={format.inputMode}
      {...selectOnFocus}
      // An iPhone's number pad has no other key that closes it.
      enterKeyHint="done"
      autoComplete="off"
      isInvalid={problem !== null}
      value={showsDraft ? draft.text : value === null ? '' : format.show(value)}
      onChangeText={type}
      onBlur={(event) => {
        if (!problem) setDraft(null);
        onBlur?.(event);
      }}
      {...input}
    />
  );
}

interface NumberFieldProps extends NumberInputProps {
  /** Shown after the label: "Distance (km)". */
  unit?: string;
  hint?: string;
  /** A problem that the form has found, such as a blank that must be filled. */
  error?: string | null;
  grow?: boolean;
}

export function NumberField({
  unit,
  hint,
  error,
  grow,
  onProblem,
  ...props
}: NumberFieldProps): ReactElement {
  const [problem, setProblem] = useState<string | null>(null);
  return (
    <Field
      label={unit ? `${props.label} (${unit})` : props.label}
      hint={hint}
      error={problem ?? error}
      grow={grow}
    >
      <NumberInput
        {...props}
        onProblem={(message) => {
          setProblem(message);
          onProblem?.(message);
        }}
      />
    </Field>
  );
}

/** Gathers the problems of a form's number fields, so that it can hold back Save. */
export function useProblems(): { first: string | null; of: ProblemReporter } {
  const [problems, setProblems] = useState<Record<string, string | null>>({});
  const of = useCallback<ProblemReporter>(
    (field) => (problem) => setProblems((all) => ({ ...all, [field]: problem })),
    [],
  );
  return { first: Object.values(problems).find(Boolean) ?? null, of };
}
