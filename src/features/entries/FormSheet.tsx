import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { useProblems } from '@/ui/fields/NumberField';
import { ProblemsContext } from '@/ui/fields/problems';
import { confirmDiscard } from '@/ui/overlay/dialogs';
import { useDismiss } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  doneLabel?: string;
  /** Returns false to keep the sheet open. Without it, the fields save as they are typed in. */
  onDone?: () => boolean;
  /** Closing would lose something that was typed. */
  hasUnsaved?: boolean;
  children: ReactNode;
}

/** A sheet of fields, whose button waits until none of them has a problem. */
export function FormSheet({
  title,
  subtitle,
  doneLabel = 'Done',
  onDone,
  hasUnsaved,
  children,
}: FormSheetProps): ReactElement {
  const close = useDismiss();
  const problems = useProblems();
  const isBlocked = problems.first !== null;
  async function dismiss(): Promise<void> {
    if (!(isBlocked || hasUnsaved) || (await confirmDiscard())) close();
  }
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onDismiss={dismiss}
      footer={
        <Button
          large
          look="primary"
          label={doneLabel}
          disabled={isBlocked}
          onPress={() => (onDone?.() ?? true) && close()}
        />
      }
    >
      <ProblemsContext value={problems.of}>{children}</ProblemsContext>
    </Sheet>
  );
}
