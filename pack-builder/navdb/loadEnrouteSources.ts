import { type CifpData, parseCifp } from '../importers/cifp/parseCifp';
import { parseXplaneAirways, parseXplaneNavaidPositions, type XplaneAirways } from '../importers/xplane';
import { locateSource, type SourceOptions } from '../sources/locateSource';
import { parseSourceBytes, parseSourceLines } from '../sources/readSource';
import { getCifpFile, getXplaneFile, XPLANE_LICENCE_FILE } from '../sources/sourceFiles';

export const XPLANE_COPYRIGHT = 'Copyright © 2013, Robin A. Peel';

export async function loadCifp(options: SourceOptions): Promise<CifpData> {
  return parseSourceLines(await locateSource(getCifpFile(options.buildDate), options), 'latin1', parseCifp);
}

export async function loadXplaneAirways(options: SourceOptions): Promise<XplaneAirways> {
  const navaidPath = await locateSource(getXplaneFile('nav'), options);
  const airwayPath = await locateSource(getXplaneFile('awy'), options);
  const navaidPositions = await parseSourceLines(navaidPath, 'latin1', parseXplaneNavaidPositions);
  return parseSourceLines(airwayPath, 'latin1', (lines) => parseXplaneAirways(lines, navaidPositions));
}

/** Returns the notice and the licence that must accompany every file derived from the X-Plane data. */
export async function loadXplaneLicence(options: SourceOptions): Promise<string> {
  const licenceText = await parseSourceBytes(await locateSource(XPLANE_LICENCE_FILE, options), String);
  return [
    `The X-Plane airways and fixes are ${XPLANE_COPYRIGHT}, and are distributed under the GNU General Public License,`,
    'version 2 or later. They were converted to another format from these source files:',
    getXplaneFile('awy').url,
    getXplaneFile('nav').url,
    '',
    licenceText,
  ].join('\n');
}
