import { useRef } from 'react';

interface Keystrokes<T> {
  /** Gives `edit` the value as it was when typing in this field began. */
  apply: (field: string, current: T, edit: (before: T) => T) => T;
  end: () => void;
}

/**
 * Makes each keystroke replace the last, so that the 1 on the way to 12 leaves no trace. It starts over once
 * anything else has changed the value.
 */
export function useKeystrokes<T>(): Keystrokes<T> {
  const latest = useRef<{ field: string; before: T; after: T } | null>(null);
  return {
    apply(field, current, edit) {
      const last = latest.current;
      const before = last?.field === field && last.after === current ? last.before : current;
      latest.current = { field, before, after: edit(before) };
      return latest.current.after;
    },
    end() {
      latest.current = null;
    },
  };
}
