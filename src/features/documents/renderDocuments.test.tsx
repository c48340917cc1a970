import {
  createDocumentInputFixture,
  createPassengerFixtures,
  extractHtmlText,
} from '../../../dev/testing/documentFixtures';
import {
  createLoadItemFixture,
  createMissionFixture,
  createNorthboundPoints,
} from '../../../dev/testing/missionFixtures';
import { createNavdbFixture, createObstacleFixture, createSiteFixture } from '../../../dev/testing/packFixtures';
import { generateRealPdf, readPdf } from '../../../dev/testing/pdfProcess';
import {
  addHover,
  addLanding,
  addSearch,
  computePlanFixture,
  LINEAR_HOVER_AIRCRAFT,
} from '../../../dev/testing/planFixtures';
import {
  convertOffsetToPosition,
  createNorthboundMission,
  createTerrainSourcesFixture,
  planOverTerrain,
} from '../../../dev/testing/terrainFixtures';
import { createMetarFixture, createWeatherSetFixture } from '../../../dev/testing/weatherFixtures';
import { createFormatters } from '../../config/createFormatters';
import type { Mission } from '../../domain/mission/mission';
import { updateConstraint } from '../../domain/mission/waypointEdits';
import { DEFAULT_UNIT_PREFERENCES } from '../../domain/units/unitPreferences';
import type { DocumentInput } from './documentContext';
import { PAGE_LAYOUTS } from './layout/paperSizes';
import { type DocumentKind, renderDocuments } from './renderDocuments';

/** A to B is 14 NM (7 min, 70 kg), and B to C 28 NM (14 min, 140 kg). The reserve is 300 kg. */
const MISSION = createMissionFixture();
const SURVIVOR = createLoadItemFixture({
  name: 'Survivor',
  weightKg: 90,
  seat: null,
  armM: 4,
  lateralArmM: -0.5,
  onActionId: 'hover-1',
});

function addItems(mission: Mission, ...items: Mission['loadItems']): Mission {
  return { ...mission, loadItems: [...mission.loadItems, ...items] };
}

function renderDocument(kind: DocumentKind, mission: Mission, overrides: Partial<DocumentInput> = {}) {
  return renderDocuments(createDocumentInputFixture(computePlanFixture(mission), overrides), PAGE_LAYOUTS.a4)[kind];
}

function renderText(kind: DocumentKind, mission: Mission, overrides?: Partial<DocumentInput>) {
  return extractHtmlText(renderDocument(kind, mission, overrides).html);
}

describe.each(['navigationLog', 'weightAndBalance', 'manifest'] as const)('%s', (kind) => {
  it('carries the mission, the registration and the Draft stamp', () => {
    expect(renderText(kind, MISSION)).toContain('Test mission N225HL 10 Jan 2027 Draft');
  });

  it('counts a passenger who boards at a landing action of the first waypoint in the take-off', () => {
    const mission = addItems(
      addLanding(MISSION, 0, { durationMin: 5 }),
      createLoadItemFixture({ onActionId: 'landing-0' }),
    );

    expect(renderText(kind, mission)).toMatch(/Take-off 10 Jan 16:05Z .* Persons at take-off 2 /);
  });

  it('has no Draft stamp once the mission is planned', () => {
    expect(renderText(kind, { ...MISSION, status: 'planned' })).not.toContain('Draft');
  });

  it('prints an acknowledged warning as the pilot accepted it', () => {
    const warnings = [{ id: 'overMtow:waypoint-0:0', title: 'Over MTOW', detail: '120 kg over at A.' }];
    const mission: Mission = {
      ...MISSION,
      status: 'planned',
      acknowledgement: { acknowledgedAt: '2027-01-10T13:00:00.000Z', warnings },
    };

    expect(renderText(kind, mission)).toContain('Acknowledged 10 Jan 13:00Z Over MTOW 120 kg over at A.');
  });

  it('marks a warning that a planned mission has gained as not acknowledged', () => {
    const loadItems = MISSION.loadItems.filter((item) => item.kind !== 'crew');

    expect(renderText(kind, { ...MISSION, status: 'planned', loadItems })).toMatch(/Not acknowledged No crew/);
  });
});

describe('navigation log', () => {
  it('gives heading 024°T at 92 kt for course 360°T, TAS 100 kt and wind 090/40', () => {
    const manualWeather = { wind: { windDirDeg: 90, windKt: 40 }, tempC: null, qnhHpa: null };
    const mission = updateConstraint({ ...MISSION, manualWeather }, 'waypoint-1', { speedKt: 100 });

    expect(renderText('navigationLog', mission)).toMatch(/360°T 090\/40 ISA \d{3}°M 024°T 92 100 14\.0/);
  });

  it('gives a hover its own row, with the time, the burn and the fuel still required', () => {
    expect(renderText('navigationLog', addHover(MISSION, 1))).toMatch(/Hover 10 min .* 10 0:17 16:17 100 1,330 440 /);
  });

  it('lists the legs of a search pattern', () => {
    const pattern = {
      type: 'expandingSquare',
      courseTrueDeg: 0,
      turnDirection: 'right',
      trackSpacingNm: 1,
      legCount: 3,
    } as const;

    const text = renderText('navigationLog', addSearch(MISSION, 1, { pattern, speedKt: 60 }));

    expect(text).toMatch(/Search at B .* 60 1\.0 1:00 2 .* 60 1\.0 1:00 3 .* 60 2\.0 2:00 /);
  });

  it('breaks the fuel down into taxi, trip, contingency, alternate, reserve and extra', () => {
    expect(renderText('navigationLog', MISSION)).toContain('A C 0 210 0 0 300 990 1,500 510 2:30');
  });

  it('names the obstacle that sets the safe altitude', async () => {
    const tower = createObstacleFixture({ ...convertOffsetToPosition(5), type: 'tower', topElevationFt: 1240 });
    const plan = await planOverTerrain(
      createNorthboundMission([10]),
      createTerrainSourcesFixture(undefined, { obstacles: [tower] }),
    );

    // 1,240 ft plus 500 ft, rounded up to 100 ft.
    expect(renderText('navigationLog', plan.mission, { plan })).toContain('1,800 Tower 1,240');
  });

  it('prints "No data" for the safe altitude and the wind without terrain and weather', () => {
    expect(renderText('navigationLog', MISSION)).toMatch(/No data \d{3}°M 360°T No data ISA/);
  });

  it('prints the frequencies of a site, and not those of a distant site with the same identifier', () => {
    const [departure, destination] = createNorthboundPoints([14]);
    const createSite = (lat: number, frequencyMhz: number) =>
      createSiteFixture({
        ident: 'XAAA',
        lat,
        lon: departure.lon,
        frequencies: [{ type: 'TWR', description: null, frequencyMhz }],
      });
    const navdb = createNavdbFixture({ points: [createSite(departure.lat, 118.9), createSite(10, 121.7)] });

    const text = renderText(
      'navigationLog',
      createMissionFixture({ points: [{ ...departure, navRef: 'XAAA' }, destination] }),
      { navdb },
    );

    expect(text.match(/\S+ TWR/g)).toEqual(['118.900 TWR']);
  });

  it('prints a report once when it serves several sites', () => {
    const metar = createMetarFixture();
    const plan = computePlanFixture(MISSION, { weather: createWeatherSetFixture({ reports: [metar] }) });

    expect(renderText('navigationLog', MISSION, { plan }).split(metar.raw)).toEqual([
      expect.any(String),
      expect.stringMatching(/^ Also for C \(.+ NM away\)/),
    ]);
  });
});

describe('weight and balance sheet', () => {
  it('adds a hoisted person between the take-off and the landing weight', () => {
    const text = renderText('weightAndBalance', addItems(addHover(MISSION, 1), SURVIVOR));

    // 6,700 + 85 + 1,500 kg at take-off; 6,700 + 85 + 90 + 1,190 kg at landing.
    expect(text).toMatch(
      /Take-off weight 8,285 \d.* On at B: Survivor 90 4\.000 360 −0\.500 −45 .* Landing weight 8,065 /,
    );
  });

  it("converts weight, arm and moment to the user's units", () => {
    const formatters = createFormatters({ ...DEFAULT_UNIT_PREFERENCES, weight: 'lb', arm: 'in' }, 0.8);
    const passenger = createLoadItemFixture({ weightKg: 90.718474, seat: null, armM: 2.54, lateralArmM: 0 });

    expect(renderText('weightAndBalance', addItems(MISSION, passenger), { formatters })).toContain(
      'Ada Moreno 200 100.0 20,000',
    );
  });

  it('prints the limit and the negative margin of a take-off that is too heavy', () => {
    const points = createNorthboundPoints([14], { kind: 'heliport', elevationFt: 9000 });
    const mission = createMissionFixture({ points, manualWeather: { wind: null, tempC: 0, qnhHpa: null } });
    const plan = computePlanFixture(mission, { aircraft: LINEAR_HOVER_AIRCRAFT });

    // The limit is 10,000 − 9 × 200 kg.
    expect(renderText('weightAndBalance', mission, { plan })).toMatch(
      /A Take-off · OGE .* 8,285 8,200 −85 .* Over a limit/,
    );
  });
});

describe('manifest', () => {
  const shuttle = addItems(
    addLanding(MISSION, 1),
    createLoadItemFixture({ id: 'inbound', name: 'Jonas Berg', weightKg: 92, onActionId: 'landing-1' }),
    createLoadItemFixture({ id: 'outbound', name: 'Ada Moreno', weightKg: 64, offActionId: 'landing-1' }),
  );

  it('lists passengers in boarding order, with seat, stops and sector', () => {
    expect(renderText('manifest', shuttle)).toContain('1 Ada Moreno 64 1A A B 1 2 Jonas Berg 92 1A B C 2 Total 156');
  });

  it('totals each sector', () => {
    expect(renderText('manifest', shuttle)).toContain(
      '1 A 16:00Z B 16:07Z 1 1 64 0 0 8,349 2 B 16:07Z C 16:21Z 1 1 92 0 0 8,307',
    );
  });

  it('lists a passenger who boards beyond a leg that cannot be flown', () => {
    expect(renderText('manifest', updateConstraint(shuttle, 'waypoint-1', { speedKt: 0 }))).toContain('Jonas Berg 92');
  });

  it('says when there are no passengers', () => {
    expect(renderText('manifest', MISSION)).toContain('No passengers.');
  });
});

describe('a printed briefing of 100 legs and 60 passengers', () => {
  const MARKUP_NAMES = ['<b>Bob</b> & "Co"', '</table><!--', '&lt;Ann&gt;', '{{name}} $t(total)'];
  const SCRIPT_NAMES = [
    'Nguyễn Thị Minh',
    'Алексей Щербаков',
    'Γιώργος Παππάς',
    'محمد عبد الرحمن',
    'דוד כהן',
    '王小明',
    '김민준',
    'प्रिया शर्मा',
  ];
  const LONG_NAMES = Array.from({ length: 48 }, (_, index) =>
    `Guest${index} ${'Wolfeschlegelstein '.repeat(index % 4)}`.trim(),
  );
  const mission = createMissionFixture({
    name: '<i>Survey</i>',
    points: createNorthboundPoints(Array(100).fill(1)).map((point, index) => ({ ...point, name: `<WP${index}>` })),
    payload: createPassengerFixtures([...MARKUP_NAMES, ...SCRIPT_NAMES, ...LONG_NAMES]),
  });
  const briefing = renderDocument('briefing', mission);
  let pdf: ReturnType<typeof readPdf>;

  beforeAll(async () => {
    pdf = readPdf(await generateRealPdf(briefing.html, PAGE_LAYOUTS.a4));
  });

  it('prints each planned page on one sheet, from its masthead to its page number', () => {
    const pagePattern = /^[\w ]+ <i>Survey<\/i> N225HL .* Page \d+ of \d+$/;

    expect(pdf.pageTexts).toEqual(Array(briefing.pageCount).fill(expect.stringMatching(pagePattern)));
  });

  it.each([
    ['legs', /<WP\d+> N4/, 'No. Waypoint Altitude'],
    ['passengers', /\d Guest\d+ [\w ]*80 4\.600 m/, 'No. Name Weight, kg'],
  ])('repeats the header on every page of the %s', (_table, rowPattern, header) => {
    const tablePages = pdf.pageTexts.filter((pageText) => rowPattern.test(pageText));

    expect(tablePages.length).toBeGreaterThan(1);
    expect(tablePages.filter((pageText) => !pageText.includes(header))).toEqual([]);
  });

  it('is 210 by 297 mm', () => {
    expect([pdf.widthPt, pdf.heightPt].map((lengthPt) => Math.round((lengthPt * 25.4) / 72))).toEqual([210, 297]);
  });

  it('has one row for each waypoint', () => {
    expect(pdf.text.match(/<WP\d+>(?= N4)/g)).toEqual(mission.waypoints.map(({ name }) => name));
  });

  // Other scripts need fonts that the machine which runs the tests may lack.
  it.each([...MARKUP_NAMES, ...SCRIPT_NAMES.slice(0, 3)])('prints the name %s as typed', (name) => {
    expect(pdf.text).toContain(`${name} 80`);
  });

  it.each(SCRIPT_NAMES.slice(3))('passes the name %s to the print engine unchanged', (name) => {
    expect(briefing.html).toContain(name);
  });
});
