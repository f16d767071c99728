import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/fields/Input';
import { confirmDiscard } from '@/ui/overlay/dialogs';
import { useDismiss } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  /** Whether closing would lose something. */
  isChanged: boolean;
  /** The first thing wrong with any field. It holds back Save. */
  problem: string | null;
  hasAutoFocus?: boolean;
  onSave: () => unknown;
  /** Told whether Save has been tried, so that a blank form does not open on errors. */
  children: (wasTried: boolean) => ReactNode;
}

/** A sheet of fields with a Save button, which asks before it discards. */
export function FormSheet({ isChanged, problem, onSave, children, ...sheet }: FormSheetProps): ReactElement {
  const dismiss = useDismiss();
  const [wasTried, setWasTried] = useState(false);

  async function leave(): Promise<void> {
    if (!isChanged || (await confirmDiscard())) dismiss();
  }

  return (
    <Sheet
      {...sheet}
      onDismiss={leave}
      footer={
        <>
          <FieldError message={wasTried && problem ? 'Not saved yet: see the marked field.' : null} />
          <Button
            large
            look="primary"
            label="Save"
            onPress={() => (problem ? setWasTried(true) : onSave())}
          />
        </>
      }
    >
      {children(wasTried)}
    </Sheet>
  );
}
