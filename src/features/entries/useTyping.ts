import { useRef, useState } from 'react';
import type { AmountField, Entry } from '@/domain/model';
import { withTyped } from '@/domain/session/typing';
import { useStores } from '../useStores';
import { changeEntry, type EntriesEditor } from './editor';

interface SetTyping {
  isTyping: boolean;
  type: (field: AmountField, value: number | null) => void;
  endTyping: () => void;
}

/** Typing in one set's fields. */
export function useTyping(editor: EntriesEditor, entryId: string, setId: string): SetTyping {
  const { catalog, settings } = useStores();
  const [isTyping, setIsTyping] = useState(false);
  const latest = useRef<{ field: AmountField; before: Entry; after: Entry } | null>(null);
  const isTimeTyped = useRef(false);

  function type(field: AmountField, value: number | null): void {
    setIsTyping(true);
    isTimeTyped.current ||= field === 'durationSec';
    changeEntry(editor, entryId, (entry) => {
      // It starts over once anything else has changed the entry, as the player may.
      const last = latest.current;
      const before = last?.field === field && last.after === entry ? last.before : entry;
      const typing = {
        before,
        setId,
        field,
        isTimeReal: isTimeTyped.current || editor.wasFinished?.(),
        isPreTicked: editor.isPreTicked,
      };
      const after = withTyped(typing, value, catalog.exercise(entry.exerciseId), settings.current);
      latest.current = { field, before, after };
      return after;
    });
  }

  function endTyping(): void {
    latest.current = null;
    setIsTyping(false);
  }

  return { isTyping, type, endTyping };
}
