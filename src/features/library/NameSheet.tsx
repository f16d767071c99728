import { useState, type ReactElement, type ReactNode } from 'react';
import { selectOnFocus } from '@/ui/fields/selectOnFocus';
import { TextField } from '@/ui/fields/TextField';
import { FormSheet } from '../FormSheet';

interface NameSheetProps {
  title: string;
  subtitle?: string;
  initialName: string;
  problemOf: (name: string) => string | null;
  /** Whether a field among the children has changed. */
  isChanged?: boolean;
  onSave: (name: string) => unknown;
  children?: ReactNode;
}

export function NameSheet({
  initialName,
  problemOf,
  isChanged = false,
  onSave,
  children,
  ...sheet
}: NameSheetProps): ReactElement {
  const [name, setName] = useState(initialName);
  const problem = problemOf(name);
  return (
    <FormSheet
      {...sheet}
      hasAutoFocus
      isChanged={isChanged || name !== initialName}
      problem={problem}
      onSave={() => onSave(name)}
    >
      {(wasTried) => (
        <>
          <TextField
            autoFocus
            {...selectOnFocus}
            label="Name"
            value={name}
            error={wasTried ? problem : null}
            onChangeText={setName}
          />
          {children}
        </>
      )}
    </FormSheet>
  );
}
