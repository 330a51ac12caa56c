import type { ComponentType, ReactNode } from 'react';

import type { Coordinates } from './location';

export interface MapBounds {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

export interface MapCircle extends Coordinates {
  id: string;
  radius_m: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** Centred on the coordinates. */
  content: ReactNode;
}

export interface MapViewProps {
  label: string;
  /** The area to show. The map moves when its values change. Null shows a default area. */
  bounds: MapBounds | null;
  circles: readonly MapCircle[];
  /** A later marker covers an earlier one. */
  markers: readonly MapMarker[];
  onPress?(coordinates: Coordinates): void;
}

export interface Maps {
  /** Fills its parent. Null when the app was built without a map key. */
  MapView: ComponentType<MapViewProps> | null;
}
