import { parseJsonBody } from '../../../contract/recordFormats';
import { weatherSetSchema } from '../../../contract/weatherSetSchema';
import type { Mission } from '../../../domain/mission/mission';
import type { WeatherSet } from '../../../domain/weather/weatherSet';
import type { AttachmentStorage } from './syncContext';

interface WeatherSetStorage {
  loadWeatherSet(id: string): Promise<WeatherSet | null>;
  saveWeatherSet(weatherSet: WeatherSet): Promise<void>;
}

/** A mission's attachment is its applied weather set, without which another device would compute a different plan. */
export function createWeatherAttachments({
  loadWeatherSet,
  saveWeatherSet,
}: WeatherSetStorage): AttachmentStorage<Mission> {
  return {
    async readAttachments({ appliedWeatherSetId }) {
      const weatherSet = appliedWeatherSetId === null ? null : await loadWeatherSet(appliedWeatherSetId);
      return new Map(weatherSet === null ? [] : [[weatherSet.id, JSON.stringify(weatherSet)]]);
    },

    async hasAttachments({ appliedWeatherSetId }) {
      return appliedWeatherSetId === null || (await loadWeatherSet(appliedWeatherSetId)) !== null;
    },

    async saveAttachments({ appliedWeatherSetId }, [body = '']) {
      const weatherSet = parseJsonBody(weatherSetSchema, body);
      if (weatherSet?.id !== appliedWeatherSetId) return false;
      await saveWeatherSet(weatherSet);
      return true;
    },
  };
}
