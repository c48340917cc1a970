import { curveBasisClosed, line } from 'd3-shape';

interface Hill {
  readonly x: number;
  readonly y: number;
  readonly baseRadius: number;
  readonly phaseRad: number;
}

const HILLS: readonly Hill[] = [
  { x: 170, y: 150, baseRadius: 340, phaseRad: 0.4 },
  { x: 640, y: 470, baseRadius: 320, phaseRad: 2.1 },
  { x: 130, y: 640, baseRadius: 250, phaseRad: 4.2 },
  { x: 740, y: 20, baseRadius: 210, phaseRad: 5.3 },
  { x: 470, y: 830, baseRadius: 200, phaseRad: 1.2 },
];
const LEVEL_COUNT = 17;
const LEVEL_SPACING = 20;
const VERTEX_COUNT = 48;

const formatClosedCurve = line().curve(curveBasisClosed).digits(1);

function buildRingPath({ x, y, phaseRad }: Hill, meanRadius: number): string {
  const twistRad = phaseRad + meanRadius / 260;
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, vertexIndex): [number, number] => {
    const angleRad = (2 * Math.PI * vertexIndex) / VERTEX_COUNT;
    const distortion =
      0.16 * Math.sin(2 * angleRad + phaseRad) +
      0.1 * Math.sin(3 * angleRad + 2 * twistRad) +
      0.05 * Math.sin(7 * angleRad - twistRad);
    const radius = meanRadius * (1 + distortion);
    return [x + radius * Math.cos(angleRad), y + radius * Math.sin(angleRad)];
  });
  return formatClosedCurve(vertices) ?? '';
}

/** Returns one SVG path per contour level of a decorative landscape in an 800-unit square, lowest level first. */
export function buildContourPaths(): string[] {
  return Array.from({ length: LEVEL_COUNT }, (_, levelIndex) => {
    const inset = levelIndex * LEVEL_SPACING;
    return HILLS.filter((hill) => hill.baseRadius > inset)
      .map((hill) => buildRingPath(hill, hill.baseRadius - inset))
      .join('');
  });
}
