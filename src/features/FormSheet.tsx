import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/fields/Input';
import { useProblems } from '@/ui/fields/NumberField';
import { ProblemsContext } from '@/ui/fields/problems';
import { confirmDiscard } from '@/ui/overlay/dialogs';
import { useDismiss } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  /** Whether closing would lose something. */
  isChanged?: boolean;
  /** What is wrong with the form, beyond its number fields, which report by themselves. It holds back Save. */
  problem?: string | null;
  /** Said beside a refused Save, for a problem that no field shows. */
  refusal?: string | null;
  hasAutoFocus?: boolean;
  saveLabel?: string;
  /** Leave it out where the fields save as they are typed in: the button then only closes. */
  onSave?: () => unknown;
  /** A function is told whether Save has been tried, so that a blank form does not open on errors. */
  children: ReactNode | ((wasTried: boolean) => ReactNode);
}

/** A sheet of fields with a Save button, which asks before it discards. */
export function FormSheet(props: FormSheetProps): ReactElement {
  const {
    isChanged,
    problem,
    refusal,
    onSave,
    saveLabel = onSave ? 'Save' : 'Done',
    children,
    ...sheet
  } = props;
  const dismiss = useDismiss();
  const fieldProblems = useProblems();
  const [wasTried, setWasTried] = useState(false);
  const isBlocked = Boolean(fieldProblems.first ?? problem);

  async function leave(): Promise<void> {
    const losesSomething = isChanged || fieldProblems.first !== null;
    if (!losesSomething || (await confirmDiscard())) dismiss();
  }

  const footer = (
    <>
      <FieldError
        message={wasTried && isBlocked ? (refusal ?? 'Not saved yet: see the marked field.') : null}
      />
      <Button
        large
        look="primary"
        label={saveLabel}
        onPress={isBlocked ? () => setWasTried(true) : (onSave ?? dismiss)}
      />
    </>
  );
  return (
    <Sheet {...sheet} onDismiss={leave} footer={footer}>
      <ProblemsContext value={fieldProblems.of}>
        {typeof children === 'function' ? children(wasTried) : children}
      </ProblemsContext>
    </Sheet>
  );
}
