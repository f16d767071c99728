import { computed } from 'mobx';
import { useLayoutEffect, useMemo, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { isSamePlace, type Draggable, type Place } from '@/domain/week/dropZones';
import type { TappableProps } from '@/ui/Tappable';
import { useDrag } from './DragState';

const LIFT_AFTER_MS = 280;

/** For the trace that a lifted item leaves in its place. */
export const LIFTED_STYLE = { opacity: 0.3 };

/** Gives the `ref` for a view that a drag can land on. `place` must keep its identity between renders. */
export function usePlace(place: Place): RefObject<View | null> {
  const drag = useDrag();
  const view = useRef<View>(null);
  useLayoutEffect(() => (view.current ? drag.addPlace(view.current, place) : undefined), [drag, place]);
  return view;
}

interface DraggableView {
  ref: RefObject<View | null>;
  /** For each control that picks it up. */
  handle: Pick<TappableProps, 'onLongPress' | 'delayLongPress'>;
  isLifted: boolean;
}

/** Call it in an observer, which then redraws only when its own item is lifted or put down. */
export function useDraggable(item: Draggable): DraggableView {
  const drag = useDrag();
  const ref = usePlace(item);
  const isLifted = useMemo(
    () => computed(() => !!drag.lifted && isSamePlace(drag.lifted.item, item)),
    [drag, item],
  );
  return {
    ref,
    handle: { delayLongPress: LIFT_AFTER_MS, onLongPress: () => drag.lift(item, ref.current) },
    isLifted: isLifted.get(),
  };
}
