import { action, makeObservable, observableRef } from 'mobx';
import { createContext, useContext } from 'react';
import type { View } from 'react-native';
import { dropZones, type Draggable, type DropZone, type Place } from '@/domain/week/dropZones';
import type { DragMap, Hover, Point, Rect } from '@/domain/week/geometry';

/** The views that a drag measures, besides the places: they stay put while the content scrolls. */
export type Landmark = 'surface' | 'viewport' | 'content' | 'previous' | 'next';

export interface Lifted {
  item: Draggable;
  /** Where it lay on the drag surface. */
  from: Rect;
}

const NOWHERE: Rect = { x: 0, y: 0, width: 0, height: 0 };

function rectOf(view: View | null | undefined, origin: Point = NOWHERE): Rect {
  const { x, y, width, height } = view?.getBoundingClientRect() ?? NOWHERE;
  return { x: x - origin.x, y: y - origin.y, width, height };
}

/** React's side of a drag: what is lifted and what it is over. The finger's position never comes here. */
export class DragState {
  lifted: Lifted | null = null;
  hover: Hover | null = null;
  /** Goes up when a place appears or goes during a drag, which must then measure again. */
  layoutVersion = 0;
  zones: readonly DropZone[] = [];
  private readonly places = new Map<View, Place>();
  private readonly landmarks = new Map<Landmark, View | null>();

  constructor() {
    makeObservable(this, {
      lifted: observableRef,
      hover: observableRef,
      zones: observableRef,
      layoutVersion: observableRef,
      lift: action,
      end: action,
      setHover: action,
      measure: action,
      layoutChanged: action,
    });
  }

  get hoveredZone(): DropZone | undefined {
    return this.hover?.landing ? this.zones[this.hover.landing.zone] : undefined;
  }

  /** Returns a function that takes the place away again. */
  addPlace(view: View, place: Place): () => void {
    this.places.set(view, place);
    this.layoutChanged();
    return () => {
      this.places.delete(view);
      this.layoutChanged();
    };
  }

  /** A `ref` for the view. */
  landmark(name: Landmark): (view: View | null) => void {
    return (view) => void this.landmarks.set(name, view);
  }

  layoutChanged(): void {
    if (this.lifted) this.layoutVersion += 1;
  }

  lift(item: Draggable, view: View | null): void {
    this.lifted = { item, from: rectOf(view, rectOf(this.landmarks.get('surface'))) };
  }

  setHover(hover: Hover | null): void {
    this.hover = this.lifted && hover;
  }

  end(): void {
    this.lifted = null;
    this.hover = null;
  }

  measure(item: Draggable): DragMap {
    const surface = rectOf(this.landmarks.get('surface'));
    const content = rectOf(this.landmarks.get('content'));
    const onSurface = (name: Landmark): Rect => rectOf(this.landmarks.get(name), surface);
    const viewport = onSurface('viewport');
    this.zones = dropZones(
      item,
      Array.from(this.places, ([view, place]) => ({ place, rect: rectOf(view, content) })),
    );
    return {
      zones: this.zones.map(({ rect, middles, markers }) => ({ rect, middles, markers })),
      viewport,
      maxScroll: Math.max(0, content.height - viewport.height),
      arrows: [
        { weeks: -1, rect: onSurface('previous') },
        { weeks: 1, rect: onSurface('next') },
      ],
    };
  }
}

export const DragContext = createContext<DragState | null>(null);

export function useDrag(): DragState {
  const drag = useContext(DragContext);
  if (!drag) throw new Error('Draggable views belong inside a DragSurface.');
  return drag;
}
