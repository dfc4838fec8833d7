import type { Extent, MapCamera } from '@domain/venue/mapCamera';
import type { Point } from '@domain/venue/regions';
import type { ReactNode } from 'react';

/** A view that stands on a point, with the middle of its lower edge. */
export interface MapMark extends Point {
  id: string;
  size: Extent;
  spoken: string;
  onPress(): void;
  content: ReactNode;
}

/** What the phones' map and the web's both take. */
export interface MapSurfaceProps {
  size: Extent;
  camera: MapCamera;
  /** After the member has dragged or pinched. */
  onMove(camera: MapCamera): void;
  marks: MapMark[];
  /** What distances are measured from. */
  origin: Point | null;
  /** The device's position. */
  here: Point | null;
}
