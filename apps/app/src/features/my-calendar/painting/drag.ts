import type { ReactElement } from 'react';

/** From the top left corner of the surface, which does not scroll. */
export interface Point {
  x: number;
  y: number;
}

export interface Drag {
  /** False if there is nothing to paint there, which leaves the gesture to others. */
  start(point: Point): boolean;
  move(point: Point): void;
  end(): void;
  cancel(): void;
}

export interface DragSurfaceProps {
  drag: Drag;
  children: ReactElement;
}

/** A finger that moves sooner than this is scrolling. */
export const HOLD_MS = 300;
