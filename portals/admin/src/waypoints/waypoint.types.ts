import type { Coordinates } from '@rambla/core';

/** A trail's stop or a hunt's step, as the list and the map show it. */
export interface Waypoint {
  id: string;
  title: string;
  position: Coordinates;
  /** Replaces the warning about a position that is out of reach. */
  warning?: string;
  /** Set if validation refused any of the waypoint's fields. */
  error?: string;
}

export interface WaypointActions {
  onMove(index: number, position: Coordinates): void;
  onReorder(fromIndex: number, toIndex: number): void;
  onRemove(index: number): void;
}
