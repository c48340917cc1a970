import type { RoutePoint } from '../mission/mission';
import { isSite, type NavPoint } from './navPoint';

export function convertNavPointToRoutePoint(point: NavPoint): RoutePoint {
  const { lat, lon, kind, ident, name } = point;
  return {
    lat,
    lon,
    kind,
    name: ident ?? name,
    navRef: ident,
    description: ident === null || ident === name ? null : name,
    elevationFt: isSite(point) ? point.elevationFt : null,
  };
}
