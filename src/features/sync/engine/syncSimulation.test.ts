import { beforeAll, describe, expect, it } from 'vitest';

import { MemoryFileStore } from '../../../../dev/services/MemoryFileStore';
import { createIdSequence, createMissionFixture } from '../../../../dev/testing/missionFixtures';
import {
  createMemorySyncServer,
  type DeviceStorage,
  launchSyncDevice,
  type SyncDevice,
} from '../../../../dev/testing/syncFixtures';
import { createSeededRandom } from '../../../../dev/trainingArea/createSeededRandom';
import type { ApiClient } from '../../../api/ApiClient';
import { ApiError, isConnectionError } from '../../../api/ApiError';
import type { Mission } from '../../../domain/mission/mission';
import { keepBothCopies, keepOneCopy } from '../conflicts/conflictChoices';
import { copyMission } from '../conflicts/recordCopies';

const OPERATION_COUNT = 1_000;
const CLOCK_SKEWS_MS = [-86_400_000, 0, 3_600_000];

/** Each edit appends a unique token to the mission's name, so a lost edit is a missing token. */
function listEditTokens(mission: Mission): string[] {
  return mission.name.match(/edit-\d+/g) ?? [];
}

function cloneStorage({ fileStore, weatherSets, cursor }: DeviceStorage): DeviceStorage {
  const clonedFileStore = new MemoryFileStore();
  fileStore.files.forEach((bytes, path) => clonedFileStore.files.set(path, bytes));
  return { fileStore: clonedFileStore, weatherSets: new Map(weatherSets), cursor };
}

class SyncSimulation {
  readonly devices: SyncDevice[] = [];
  /** The tokens that no user has knowingly deleted. */
  readonly expectedTokens = new Set<string>();
  readonly eventCounts = { droppedRequest: 0, droppedReply: 0, duplicate: 0, restart: 0, conflict: 0 };
  private readonly server = createMemorySyncServer();
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];
  private readonly createToken = createIdSequence('edit');
  private readonly createMissionId = createIdSequence('mission');
  private readonly getRandom: () => number;
  private faultProbability = 0.1;

  constructor(seed: number) {
    this.getRandom = createSeededRandom(seed);
  }

  async runOperations(): Promise<void> {
    for (const deviceIndex of CLOCK_SKEWS_MS.keys())
      this.devices.push(await launchSyncDevice(this.createFaultyClient(deviceIndex)));
    for (let operationIndex = 0; operationIndex < OPERATION_COUNT; operationIndex += 1) {
      const deviceIndex = Math.floor(this.getRandom() * this.devices.length);
      const sample = this.getRandom();
      if (sample < 0.42) await this.editMission(deviceIndex);
      else if (sample < 0.44) await this.deleteMission(deviceIndex);
      else if (sample < 0.5) await this.resolveConflicts(deviceIndex);
      else if (sample < 0.55) await this.restartDevice(deviceIndex);
      else if (sample < 0.62) await this.delayedRequests.shift()?.();
      else await this.syncDevice(deviceIndex);
    }
  }

  /** Syncs without faults. Three rounds deliver the last edits, the choices that they cause, and their results. */
  async runUntilIdle(): Promise<void> {
    this.faultProbability = 0;
    for (const sendRequest of this.delayedRequests) await sendRequest();
    for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
      for (const deviceIndex of this.devices.keys()) {
        await this.syncDevice(deviceIndex);
        await this.resolveConflicts(deviceIndex);
        await this.syncDevice(deviceIndex);
      }
    }
  }

  private getDevice(deviceIndex: number): SyncDevice {
    return this.devices[deviceIndex] ?? expect.unreachable();
  }

  private injectFault(fault: keyof SyncSimulation['eventCounts']): boolean {
    const isInjected = this.getRandom() < this.faultProbability;
    if (isInjected) this.eventCounts[fault] += 1;
    return isInjected;
  }

  private createFaultyClient(deviceIndex: number): ApiClient {
    return {
      callEndpoint: async (endpoint, request) => {
        const sendRequest = () => this.server.apiClient.callEndpoint(endpoint, request);
        if (this.injectFault('duplicate')) this.delayedRequests.push(sendRequest);
        if (this.injectFault('droppedRequest')) throw new ApiError('unreachable', 'The request was dropped');
        const response = await sendRequest();
        if (this.getRandom() < this.faultProbability) await this.editMission(deviceIndex);
        if (this.injectFault('droppedReply')) throw new ApiError('timeout', 'The reply was dropped');
        if (this.getRandom() < this.faultProbability / 2) {
          await this.restartDevice(deviceIndex);
          throw new ApiError('unreachable', 'The process was killed before the reply');
        }
        return response;
      },
    };
  }

  /** Picks among the first few missions, so that devices often edit the same one. */
  private pickMission(deviceIndex: number): Mission | undefined {
    const missions = this.getDevice(deviceIndex).missions.listRecords();
    return missions.sort((left, right) => left.id.localeCompare(right.id))[Math.floor(this.getRandom() * 12)];
  }

  private async editMission(deviceIndex: number): Promise<void> {
    const mission = this.pickMission(deviceIndex) ?? createMissionFixture({ id: this.createMissionId() });
    const token = this.createToken();
    const updatedAt = new Date(
      Date.UTC(2027, 0, 10) + this.expectedTokens.size * 1000 + (CLOCK_SKEWS_MS[deviceIndex] ?? 0),
    );
    this.expectedTokens.add(token);
    await this.getDevice(deviceIndex).missions.saveRecord({
      ...mission,
      name: `${mission.name} ${token}`,
      updatedAt: updatedAt.toISOString(),
    });
  }

  private async deleteMission(deviceIndex: number): Promise<void> {
    const mission = this.pickMission(deviceIndex);
    if (mission === undefined) return;
    for (const token of listEditTokens(mission)) this.expectedTokens.delete(token);
    await this.getDevice(deviceIndex).missions.deleteRecord(mission.id);
  }

  /** Always chooses the option that discards no edit. */
  private async resolveConflicts(deviceIndex: number): Promise<void> {
    const { missions } = this.getDevice(deviceIndex);
    for (const [id, { record, conflictCopy }] of missions.getState().storedRecords) {
      if (conflictCopy === null) continue;
      this.eventCounts.conflict += 1;
      if (record && conflictCopy.record)
        await keepBothCopies(missions, id, copyMission(record, this.createMissionId()));
      else await keepOneCopy(missions, id, record ? 'local' : 'remote');
    }
  }

  private async restartDevice(deviceIndex: number): Promise<void> {
    this.eventCounts.restart += 1;
    const storage = cloneStorage(this.getDevice(deviceIndex).storage);
    this.devices[deviceIndex] = await launchSyncDevice(this.createFaultyClient(deviceIndex), { storage });
  }

  private async syncDevice(deviceIndex: number): Promise<void> {
    const device = this.getDevice(deviceIndex);
    // As in the app, the pull follows a failed push too.
    for (const runStep of [device.pushRecords, device.pullChanges]) {
      if (device !== this.getDevice(deviceIndex)) return;
      await runStep().catch((error: unknown) => expect(error).toSatisfy(isConnectionError));
    }
  }
}

describe.each([1, 2, 3])('three devices after 1,000 operations with seed %i', (seed) => {
  const simulation = new SyncSimulation(seed);
  const listMissions = () => simulation.devices.map(({ missions }) => missions.listRecords());

  beforeAll(async () => {
    await simulation.runOperations();
    await simulation.runUntilIdle();
  });

  it('have encountered every kind of fault at least ten times', () => {
    expect(Math.min(...Object.values(simulation.eventCounts))).toBeGreaterThanOrEqual(10);
  });

  it('hold the same missions', () => {
    const [first, ...others] = listMissions().map(
      (missions) => new Map(missions.map((mission) => [mission.id, mission])),
    );

    expect(others).toEqual([first, first]);
  });

  it('have nothing left to push', () => {
    const storedRecords = simulation.devices.flatMap(({ missions }) => [...missions.getState().storedRecords.values()]);

    expect(storedRecords.filter(({ isDirty }) => isDirty)).toEqual([]);
  });

  it('have lost no edit', () => {
    const survivingTokens = new Set(listMissions()[0]?.flatMap(listEditTokens));

    expect(simulation.expectedTokens.size).toBeGreaterThan(200);
    expect([...simulation.expectedTokens].filter((token) => !survivingTokens.has(token))).toEqual([]);
  });
});
