import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';

/** The first page of a long list inside a scrolling screen, and the button that adds the next. */
export function usePages<T>(
  items: readonly T[],
  pageSize: number,
): { shown: readonly T[]; moreButton: ReactNode } {
  const [count, setCount] = useState(pageSize);
  return {
    shown: items.slice(0, count),
    moreButton: items.length > count && (
      <Button label="Show more" onPress={() => setCount(count + pageSize * 2)} />
    ),
  };
}
