import type { ReactElement } from 'react';
import type { WorkoutTemplate } from '@/domain/model';
import { Sheet } from '@/ui/overlay/Sheet';
import { TemplateBrowser } from './TemplateBrowser';

export function TemplatePicker({ onPick }: { onPick: (template: WorkoutTemplate) => void }): ReactElement {
  return (
    <Sheet full title="Choose a template">
      <TemplateBrowser onPress={onPick} />
    </Sheet>
  );
}
