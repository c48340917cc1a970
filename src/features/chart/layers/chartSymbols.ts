import { createCirclePath, createRegularPolygonPath, type MapShape, type MapSymbol } from '../../../components/map';
import { getChartPalette, type ChartPalette } from './chartPalette';

export type ChartSymbolName =
  | 'airport'
  | 'airstrip'
  | 'airportWithoutRunway'
  | 'heliport'
  | 'vor'
  | 'vorDme'
  | 'vortac'
  | 'dme'
  | 'ndb'
  | 'fix'
  | 'obstacle'
  | 'tallObstacle';

const RUNWAY_PATH = 'M-1.4 -5.2H1.4V5.2H-1.4Z';
const LETTER_H_PATH = 'M-2.6 -3.5V3.5M2.6 -3.5V3.5M-2.6 0H2.6';
const HEXAGON_PATH = createRegularPolygonPath(6, 7, 30);
const DME_BOX_PATH = 'M-7 -6.06H7V6.06H-7Z';
const TACAN_LOBES_PATH =
  'M-3.5 6.06H3.5V9.4H-3.5ZM3.5 -6.06L7 0L9.9 -1.67L6.4 -7.73ZM-3.5 -6.06L-7 0L-9.9 -1.67L-6.4 -7.73Z';
const OBSTACLE_PATH = 'M0 -9L5 3H2.8L0 -4L-2.8 3H-5Z';
const TALL_OBSTACLE_PATH = 'M-0.7 -14H0.7Q1 -1 5.5 3H3Q1 0.5 0 -3Q-1 0.5 -3 3H-5.5Q-1 -1 -0.7 -14Z';
const OBSTACLE_BASE_PATH = 'M-1.1 2A1.1 1.1 0 1 1 1.1 2A1.1 1.1 0 1 1 -1.1 2Z';

function createChartSymbols({ casing, site, navaid, obstacle }: ChartPalette): Record<ChartSymbolName, MapSymbol> {
  const createOutline = (path: string, color: string): MapShape => ({
    path,
    fillColor: casing,
    stroke: { color, width: 1.4 },
  });
  const createNavaid = (...shapes: MapShape[]): MapSymbol => ({
    radius: 9,
    shapes: [...shapes, { path: createCirclePath(1.5), fillColor: navaid }],
  });
  const createObstacle = (towerPath: string): MapSymbol => ({
    radius: 7,
    shapes: [
      { path: towerPath + OBSTACLE_BASE_PATH, stroke: { color: casing, width: 2.2 } },
      { path: towerPath + OBSTACLE_BASE_PATH, fillColor: obstacle },
    ],
  });
  const airportDisc = { path: createCirclePath(8.2), fillColor: site, stroke: { color: casing, width: 1.4 } };
  const hexagon = createOutline(HEXAGON_PATH, navaid);
  const dmeBox = createOutline(DME_BOX_PATH, navaid);

  return {
    airport: { radius: 9, shapes: [airportDisc, { path: RUNWAY_PATH, fillColor: casing }] },
    airportWithoutRunway: { radius: 9, shapes: [airportDisc, { path: createCirclePath(2.8), fillColor: casing }] },
    airstrip: { radius: 5.5, shapes: [createOutline(createCirclePath(4.2), site)] },
    heliport: {
      radius: 8,
      shapes: [
        createOutline(createCirclePath(7.2), site),
        { path: LETTER_H_PATH, stroke: { color: site, width: 1.5 } },
      ],
    },
    vor: createNavaid(hexagon),
    vorDme: createNavaid(dmeBox, hexagon),
    vortac: createNavaid({ path: TACAN_LOBES_PATH, fillColor: navaid }, hexagon),
    dme: createNavaid(dmeBox),
    ndb: createNavaid(
      { path: createCirclePath(7.3), stroke: { color: navaid, width: 1.6, dash: [1.5, 1.78] } },
      createOutline(createCirclePath(4), navaid),
    ),
    fix: { radius: 5, shapes: [createOutline(createRegularPolygonPath(3, 4.6), navaid)] },
    obstacle: createObstacle(OBSTACLE_PATH),
    tallObstacle: createObstacle(TALL_OBSTACLE_PATH),
  };
}

const DAY_SYMBOLS = createChartSymbols(getChartPalette(false));
const NIGHT_SYMBOLS = createChartSymbols(getChartPalette(true));

export function getChartSymbol(name: ChartSymbolName, isNight: boolean): MapSymbol {
  return (isNight ? NIGHT_SYMBOLS : DAY_SYMBOLS)[name];
}
