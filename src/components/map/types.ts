import type { Coordinate } from '../../domain/geo';
import type { MapType } from '../../domain/settings';

export type MarkerIcon =
  'pin' | 'start' | 'finish' | 'rider' | 'otherRider' | 'spot' | { cornerNumber: number };

export interface MapPolyline {
  id: string;
  coordinates: readonly Coordinate[];
  color: string;
  width: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  icon: MarkerIcon;
  accessibilityLabel: string;
  onPress?: () => void;
}

/** The map fills its parent. Later polylines and markers are drawn over earlier ones. */
export interface MapProps {
  mapType: MapType;
  colorScheme: 'dark' | 'light';
  polylines: readonly MapPolyline[];
  markers: readonly MapMarker[];
  /** The camera fits these coordinates, and fits again when the array's identity changes. */
  focusCoordinates: readonly Coordinate[];
  /** Space between the fitted coordinates and each edge, in points. */
  edgePadding: { top: number; right: number; bottom: number; left: number };
  /** Whether the rider can pan and zoom. */
  isInteractive: boolean;
}

/** A map inside a view that is about to be captured as an image. */
export interface CapturableMapProps extends MapProps {
  onCaptureReady: () => void;
  /** The tiles or the snapshot did not load; the caller draws the route without tiles. */
  onCaptureError: () => void;
}
