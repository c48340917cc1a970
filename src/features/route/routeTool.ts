import type { MapPressEvent } from '../../components/map';
import type { LatLon } from '../../domain/geodesy/latLon';

/** What is open above the waypoint list or the map. Only one tool is open at a time. */
export type RouteTool =
  /** A null `waypointId` adds a waypoint; otherwise the tool moves that waypoint. */
  | { readonly kind: 'search' | 'mapPlacement'; readonly waypointId: string | null }
  | { readonly kind: 'mapSelection'; readonly event: MapPressEvent }
  | { readonly kind: 'waypoint'; readonly waypointId: string }
  | {
      readonly kind: 'action';
      readonly waypointId: string;
      readonly actionId: string;
      readonly returnTool: RouteTool | null;
    }
  | { readonly kind: 'newUserPoint'; readonly position: LatLon };

export interface RouteToolProps {
  /** Null closes the open tool. */
  readonly onOpenTool: (tool: RouteTool | null) => void;
}
