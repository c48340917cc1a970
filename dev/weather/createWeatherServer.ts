import { Hono } from 'hono';
import { z } from 'zod';

import type { Navdb } from '../../src/domain/navdb/navdb';
import { MS_PER_HOUR } from '../../src/domain/units/conversionFactors';
import { simulateMetNorway } from './simulateMetNorway';
import { openMeteoQuerySchema, simulateOpenMeteo } from './simulateOpenMeteo';
import { simulateInternationalSigmets, simulateUsSigmets } from './simulateSigmets';
import { findStations, simulateMetar, simulateTaf } from './simulateStationReports';
import type { SimulationContext } from './simulateWeather';

const MET_NORWAY_LIFETIME_MS = MS_PER_HOUR / 2;
const MET_NORWAY_RUN_INTERVAL_MS = 6 * MS_PER_HOUR;

/** Serves simulated weather in the wire formats of Open-Meteo, MET Norway and aviationweather.gov. */
export function createWeatherServer(getNavdb: () => Promise<Navdb>, getNowMs: () => number): Hono {
  const app = new Hono();
  const createContext = async (): Promise<SimulationContext> => ({ navdb: await getNavdb(), nowMs: getNowMs() });

  app.get('/v1/forecast', async ({ req, json }) => {
    const query = openMeteoQuerySchema.safeParse(req.query());
    if (!query.success) return json({ error: true, reason: z.prettifyError(query.error) }, 400);
    return json(simulateOpenMeteo(await createContext(), query.data));
  });

  app.get('/weatherapi/locationforecast/2.0/compact', async ({ req, json, text, body }) => {
    const { lat = '', lon = '' } = req.query();
    const hasContact = req.header('User-Agent')?.includes('@');
    if (!hasContact || /\.\d{5}/.test(`${lat} ${lon}`)) return text('403 Forbidden', 403);

    const nowMs = getNowMs();
    const lastModified = new Date(nowMs - (nowMs % MET_NORWAY_RUN_INTERVAL_MS)).toUTCString();
    const headers = { 'Last-Modified': lastModified, Expires: new Date(nowMs + MET_NORWAY_LIFETIME_MS).toUTCString() };
    if (req.header('If-Modified-Since') === lastModified) return body(null, 304, headers);
    return json(simulateMetNorway(await createContext(), { lat: Number(lat), lon: Number(lon) }), 200, headers);
  });

  for (const [path, simulateReport] of Object.entries({ metar: simulateMetar, taf: simulateTaf })) {
    app.get(`/api/data/${path}`, async ({ req, json, body }) => {
      const stations = findStations(await createContext(), req.query());
      return stations.length === 0
        ? body(null, 204)
        : json(stations.map((station) => simulateReport(station, getNowMs())));
    });
  }
  app.get('/api/data/isigmet', ({ json }) => json(simulateInternationalSigmets(getNowMs())));
  app.get('/api/data/airsigmet', ({ json }) => json(simulateUsSigmets(getNowMs())));
  return app;
}
