import { account } from './en/account';
import { aircraft } from './en/aircraft';
import { chart } from './en/chart';
import { common } from './en/common';
import { documents } from './en/documents';
import { flight } from './en/flight';
import { fms } from './en/fms';
import { ifr } from './en/ifr';
import { importExport } from './en/importExport';
import { loading } from './en/loading';
import { map } from './en/map';
import { missions } from './en/missions';
import { packs } from './en/packs';
import { performance } from './en/performance';
import { route } from './en/route';
import { settings } from './en/settings';
import { sync } from './en/sync';
import { terrain } from './en/terrain';
import { traces } from './en/traces';
import { userPoints } from './en/userPoints';
import { warnings } from './en/warnings';
import { weather } from './en/weather';

/** One namespace per feature. */
export const englishResources = {
  account,
  aircraft,
  chart,
  common,
  documents,
  flight,
  fms,
  ifr,
  importExport,
  loading,
  map,
  missions,
  packs,
  performance,
  route,
  settings,
  sync,
  terrain,
  traces,
  userPoints,
  warnings,
  weather,
} as const;
