import { formatWeek } from '@/domain/calendar';
import { countOf } from '@/domain/text';
import type { PasteOptions } from '@/domain/week/clipboard';
import { lazyComponent } from '@/ui/lazyComponent';
import { openOverlay } from '@/ui/overlay/overlays';
import { hideToast, showToast } from '@/ui/toast';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';

const PasteSheet = lazyComponent(async () => (await import('./PasteSheet')).PasteSheet);

export function useWeekClipboard(): { copy: () => Promise<void>; paste: () => Promise<void> } {
  const { clipboard, week } = useStores();
  const offerUndo = useUndo();

  async function copy(): Promise<void> {
    const count = await clipboard.copy(week.firstDay);
    showToast(
      count > 0
        ? { title: `Copied ${countOf(count, 'workout')}` }
        : { title: 'Nothing to copy', message: 'This week has no workouts.' },
    );
  }

  async function paste(): Promise<void> {
    const { contents } = clipboard;
    if (!contents) {
      showToast({ title: 'Nothing to paste', message: 'Go to a week with workouts and copy it first.' });
      return;
    }
    // "Copied" would cover the sheet.
    hideToast();
    const options = await openOverlay<PasteOptions>((close) => (
      <PasteSheet contents={contents} onPaste={close} />
    ));
    if (!options) return;
    const commit = await clipboard.paste(options);
    week.show(options.firstDay);
    offerUndo(
      `Pasted ${countOf(contents.workouts.length, 'workout')} into ${formatWeek(options.firstDay)}`,
      commit,
    );
  }

  return { copy, paste };
}
