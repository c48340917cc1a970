import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DocumentFormat } from '../../services/files/documentFormat';
import type { UserScope } from '../../services/UserScope';
import { openUserDirectory } from './openUserDirectory';
import { reportFileProblem, runReportedWrite } from './storageHealthStore';

const STATE_DIRECTORY = 'state';

interface PersistedStoreOptions<Value> extends DocumentFormat<Value> {
  readonly name: string;
  readonly initialValue: Value;
}

export interface PersistedState<Value> {
  readonly isLoaded: boolean;
  readonly value: Value;
}

export interface PersistedStore<Value> extends StoreApi<PersistedState<Value>> {
  waitUntilLoaded(): Promise<void>;
  /** Applies `computeValue` at once, or after loading when called earlier. Resolves to whether the result was saved. */
  updateValue(computeValue: (value: Value) => Value): Promise<boolean>;
}

/** Creates a store of device-local state, persisted as one document in the user's directory. */
export function createPersistedStore<Value>(
  scope: UserScope,
  options: PersistedStoreOptions<Value>,
): PersistedStore<Value> {
  const { name, initialValue } = options;
  const path = `${STATE_DIRECTORY}/${name}`;
  const directory = openUserDirectory(scope, STATE_DIRECTORY, options);
  const store = createStore<PersistedState<Value>>(() => ({ isLoaded: false, value: initialValue }));
  const loadPromise = directory
    .readDocument(name)
    .catch(() => reportFileProblem(scope, { path, reason: 'unreadable' }))
    .then((value) => store.setState({ isLoaded: true, value: value ?? initialValue }));

  return {
    ...store,
    waitUntilLoaded: () => loadPromise,
    async updateValue(computeValue) {
      if (!store.getState().isLoaded) await loadPromise;
      store.setState(({ value }) => ({ value: computeValue(value) }));
      return runReportedWrite(scope, path, () => directory.writeDocument(name, store.getState().value));
    },
  };
}
