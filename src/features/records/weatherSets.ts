import { LRUCache } from 'lru-cache';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { weatherSetSchema } from '../../contract/weatherSetSchema';
import type { WeatherSet } from '../../domain/weather/weatherSet';
import { useUserScope } from '../../hooks/useUserScope';
import { memoizeByScope, type UserScope } from '../../services/UserScope';
import { openUserDirectory } from './openUserDirectory';

const MAX_CACHED_SET_COUNT = 8;

const getWeatherSetStorage = memoizeByScope((scope) => {
  const directory = openUserDirectory<WeatherSet>(scope, 'weatherSets', { formatVersion: 1, schema: weatherSetSchema });
  return {
    directory,
    cache: new LRUCache<string, WeatherSet>({ max: MAX_CACHED_SET_COUNT }),
    /** Lets a reader of a set that is not on this device yet load it when it arrives. */
    saveCounter: createStore(() => ({ saveCount: 0 })),
  };
});

/** Resolves to null when the set is not on this device or is unreadable. */
export async function loadWeatherSet(scope: UserScope, id: string): Promise<WeatherSet | null> {
  const { directory, cache } = getWeatherSetStorage(scope);
  const weatherSet = cache.get(id) ?? (await directory.readDocument(id));
  if (weatherSet && !cache.has(id)) cache.set(id, weatherSet);
  return cache.get(id) ?? null;
}

/** Rejects when the file cannot be written. */
export async function saveWeatherSet(scope: UserScope, weatherSet: WeatherSet): Promise<void> {
  const { directory, cache, saveCounter } = getWeatherSetStorage(scope);
  await directory.writeDocument(weatherSet.id, weatherSet);
  cache.set(weatherSet.id, weatherSet);
  saveCounter.setState(({ saveCount }) => ({ saveCount: saveCount + 1 }));
}

export function listWeatherSetIds(scope: UserScope): Promise<string[]> {
  return getWeatherSetStorage(scope).directory.listNames();
}

export async function deleteWeatherSet(scope: UserScope, id: string): Promise<void> {
  const { directory, cache } = getWeatherSetStorage(scope);
  await directory.deleteDocument(id);
  cache.delete(id);
}

export interface WeatherSetState {
  readonly weatherSet: WeatherSet | null;
  readonly isLoading: boolean;
}

export function useWeatherSet(id: string | null): WeatherSetState {
  const scope = useUserScope();
  const { cache, saveCounter } = getWeatherSetStorage(scope);
  const saveCount = useStore(saveCounter, (state) => state.saveCount);
  const [loaded, setLoaded] = useState<{ id: string; weatherSet: WeatherSet | null } | null>(null);

  useEffect(() => {
    if (id === null) return;
    let isCurrent = true;
    void loadWeatherSet(scope, id)
      .catch(() => null)
      .then((weatherSet) => {
        if (isCurrent) setLoaded({ id, weatherSet });
      });
    return () => {
      isCurrent = false;
    };
  }, [scope, id, saveCount]);

  if (id === null) return { weatherSet: null, isLoading: false };
  if (loaded?.id === id) return { weatherSet: loaded.weatherSet, isLoading: false };
  const cachedSet = cache.peek(id) ?? null;
  return { weatherSet: cachedSet, isLoading: cachedSet === null };
}
