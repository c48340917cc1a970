import { rotatePoint } from './camera/camera';

/** Returns SVG path data for a circle about the origin. */
export function createCirclePath(radius: number): string {
  const arc = `A${radius} ${radius} 0 1 1`;
  return `M${-radius} 0${arc} ${radius} 0${arc} ${-radius} 0Z`;
}

/** Returns SVG path data for a regular polygon about the origin, with one vertex at the bearing `rotationDeg`. */
export function createRegularPolygonPath(vertexCount: number, radius: number, rotationDeg = 0): string {
  const vertices = Array.from({ length: vertexCount }, (_, vertexIndex) => {
    const { x, y } = rotatePoint({ x: 0, y: -radius }, rotationDeg + (360 * vertexIndex) / vertexCount);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
