import { useRef, useState } from 'react';
import type { AmountField, Entry } from '@/domain/model';
import { withTyped } from '@/domain/session/typing';
import { useKeystrokes } from '@/ui/fields/useKeystrokes';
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
  const keystrokes = useKeystrokes<Entry>();
  const isTimeTyped = useRef(false);

  function type(field: AmountField, value: number | null): void {
    setIsTyping(true);
    isTimeTyped.current ||= field === 'durationSec';
    const isTimeReal = isTimeTyped.current || editor.wasFinished?.();
    const edit = (before: Entry): Entry => {
      const typing = { before, setId, field, isTimeReal, isPreTicked: editor.isPreTicked };
      return withTyped(typing, value, catalog.exercise(before.exerciseId), settings.current);
    };
    changeEntry(editor, entryId, (entry) => keystrokes.apply(field, entry, edit));
  }

  function endTyping(): void {
    keystrokes.end();
    setIsTyping(false);
  }

  return { isTyping, type, endTyping };
}
