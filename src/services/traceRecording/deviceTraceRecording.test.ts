import type { TaskManagerTaskExecutor } from 'expo-task-manager';
import { describe, expect, it, vi } from 'vitest';

import { MemoryFileStore } from '../../../dev/services/MemoryFileStore';
import { createLocationFixture } from '../../../dev/testing/positionFixtures';
import { parseTracePoints } from '../../formats/trace/tracePointsFile';

const POINTS_PATH = 'users/pilot/tracePoints/trace.csv';

/** Evaluates the module again, as a new process does. */
async function launchProcess(fileStore: MemoryFileStore) {
  const defineTask = vi.fn<(name: string, executor: TaskManagerTaskExecutor) => void>();
  const startLocationUpdatesAsync = vi.fn();
  vi.resetModules();
  vi.doMock('react-native', () => ({ Platform: { OS: 'ios' } }));
  vi.doMock('expo-location', () => ({ Accuracy: {}, ActivityType: {}, startLocationUpdatesAsync }));
  vi.doMock('expo-task-manager', () => ({ defineTask }));
  vi.doMock('../files/createDeviceFileStore', () => ({ createDeviceFileStore: () => fileStore }));
  const { deviceTraceRecording } = await import('./deviceTraceRecording');
  const [taskName, runTask] = defineTask.mock.calls[0];
  return { ...deviceTraceRecording, taskName, runTask, startLocationUpdatesAsync };
}

describe('deviceTraceRecording', () => {
  it('appends a batch to the open trace in a process that runs only the task', async () => {
    const fileStore = new MemoryFileStore();
    await (await launchProcess(fileStore)).writer.openTrace(POINTS_PATH);
    const { taskName, runTask } = await launchProcess(fileStore);
    const locations = [0, 1000, 2000].map((timestamp) => ({ ...createLocationFixture({ altitude: 600 }), timestamp }));

    await runTask({ data: { locations }, error: null, executionInfo: { eventId: '1', taskName } });

    // 600 m above the ellipsoid at 48N 11E is 554 m above sea level.
    const expectedPoint = { altFt: expect.closeTo(554 / 0.3048, -1) };
    expect(parseTracePoints(await fileStore.readText(POINTS_PATH))).toMatchObject([expectedPoint, expectedPoint]);
  });

  it('starts updates for the defined task that iOS does not pause in a hover', async () => {
    const { backgroundLocation, taskName, startLocationUpdatesAsync } = await launchProcess(new MemoryFileStore());

    await backgroundLocation.startUpdates({ title: 'Recording', body: '' });

    expect(startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({ pausesUpdatesAutomatically: false }),
    );
  });
});
