import { computeAiracCycle } from '../../src/domain/navdb/airacCycle';

export interface SourceFile {
  /** Relative to the source directory, where the file may also have the extension `.gz` or `.zip`. */
  readonly path: string;
  readonly url: string;
  /** Downloads are cached per edition. Omitted for a file that never changes. */
  readonly edition?: string;
}

export type OurAirportsTable = 'airports' | 'runways' | 'airport-frequencies' | 'navaids';

export const ETOPO5_FILE: SourceFile = {
  path: 'elevation/world/etopo5.cdf',
  url: 'https://github.com/NOAA-PMEL/FerretDatasets/raw/master/data/etopo5.cdf',
};

export const GEONAMES_FILE: SourceFile = {
  path: 'basemap/geonames/cities500-subset.txt',
  url: 'https://download.geonames.org/export/dump/cities500.zip',
};

export const XPLANE_LICENCE_FILE: SourceFile = {
  path: 'navdata/xplane/LICENSE.txt',
  url: 'https://www.gnu.org/licenses/old-licenses/gpl-2.0.txt',
};

export function getOurAirportsFile(table: OurAirportsTable, buildDate: string): SourceFile {
  const url = `https://davidmegginson.github.io/ourairports-data/${table}.csv`;
  return { path: `airports/ourairports/${table}.csv`, url, edition: buildDate };
}

export function getCifpFile(buildDate: string): SourceFile {
  const { ident, effectiveAt } = computeAiracCycle(Date.parse(buildDate));
  const url = `https://aeronav.faa.gov/Upload_313-d/cifp/CIFP_${effectiveAt.slice(2, 10).replaceAll('-', '')}.zip`;
  return { path: 'navdata/faa-cifp/FAACIFP18', url, edition: ident };
}

export function getXplaneFile(name: 'awy' | 'nav'): SourceFile {
  const url = `https://gitlab.com/flightgear/fgdata/-/raw/next/Navaids/${name}.dat.gz`;
  return { path: `navdata/xplane/${name}.dat`, url };
}

/** The download is the national file, which contains every state's. */
export function getObstacleFile(fileName: string, buildDate: string): SourceFile {
  const url = 'https://aeronav.faa.gov/Obst_Data/DAILY_DOF_DAT.ZIP';
  return { path: `obstacles/faa-dof/${fileName}`, url, edition: buildDate };
}

export function getHgtFile(regionId: string, tileName: string): SourceFile {
  const url = `https://s3.amazonaws.com/elevation-tiles-prod/skadi/${tileName.slice(0, 3)}/${tileName}.hgt.gz`;
  return { path: `elevation/${regionId}/${tileName}.hgt`, url };
}

/** The URL is the planet archive of `planetBuildDate`, from which only the region's tiles are fetched. */
export function getProtomapsFile(regionId: string, maxZoom: number, planetBuildDate: string): SourceFile {
  const url = `https://build.protomaps.com/${planetBuildDate.replaceAll('-', '')}.pmtiles`;
  return { path: `basemap/protomaps/${regionId}-z0-${maxZoom}.pmtiles`, url, edition: planetBuildDate };
}

export function getNaturalEarthFile(name: string): SourceFile {
  const url = `https://raw.githubusercontent.com/nvkelso/natural-earth-vector/master/geojson/${name}.geojson`;
  return { path: `basemap/natural-earth/${name}.geojson`, url };
}
