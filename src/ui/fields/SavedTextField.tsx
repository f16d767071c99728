import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { problemWith } from '@/domain/model';
import { FieldError, Input, type InputProps } from './Input';
import { useReportedProblem } from './problems';
import { TextField } from './TextField';

interface SavedTextFieldProps extends Omit<InputProps, 'value' | 'onChangeText'> {
  value: string;
  schema: z.ZodType<string>;
  /** Called at each keystroke that leaves valid text. */
  onSave: (text: string) => void;
  /** Leaves out the visible label, where a placeholder says the same. */
  bare?: boolean;
}

/** A text field that saves as it is typed in. Invalid text stays on screen, with its cause, until it is put right. */
export function SavedTextField({ value, schema, onSave, bare, ...input }: SavedTextFieldProps): ReactElement {
  const [draft, setDraft] = useState<{ text: string; valueBefore: string } | null>(null);
  const problem = draft && problemWith(schema, draft.text);
  useReportedProblem(problem);

  function type(text: string): void {
    const valueBefore = draft?.valueBefore ?? value;
    setDraft({ text, valueBefore });
    const parsed = schema.safeParse(text);
    if (parsed.success) onSave(parsed.data);
    // Deleting "Leg day" letter by letter must not leave "L" saved.
    else if (text.trim() === '') onSave(valueBefore);
  }

  const props = {
    ...input,
    value: draft?.text ?? value,
    onChangeText: type,
    onBlur: () => problem || setDraft(null),
  };
  if (!bare) return <TextField {...props} error={problem} />;
  return (
    <>
      <Input {...props} isInvalid={Boolean(problem)} />
      <FieldError message={problem} />
    </>
  );
}
