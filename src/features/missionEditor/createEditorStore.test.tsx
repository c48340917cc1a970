import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { createMissionFixture } from '../../../dev/testing/missionFixtures';
import { createUserScope } from '../../services/UserScope';
import { getMissionStore } from '../records';
import { createEditorStore } from './createEditorStore';

async function openEditor(missionFields = {}) {
  const mission = createMissionFixture({ name: 'Original', ...missionFields });
  const scope = createUserScope('user-1', createFakeServices());
  const missionStore = getMissionStore(scope);
  await missionStore.saveRecord(mission);
  const { actions } = createEditorStore(scope, mission.id, jest.fn()).getState();
  return {
    ...actions,
    missionStore,
    getMission: () => missionStore.getRecord(mission.id),
    renameMission: (name, options) => actions.editMission((current) => ({ ...current, name }), options),
  };
}

it('returns a planned mission to draft on an edit', async () => {
  const editor = await openEditor({ status: 'planned' });

  editor.renameMission('Edited');

  expect(editor.getMission().status).toBe('draft');
});

it('does not edit a flown mission', async () => {
  const editor = await openEditor({ status: 'flown' });

  editor.renameMission('Edited');

  expect(editor.getMission().name).toBe('Original');
});

it('undoes one edit at a time', async () => {
  const editor = await openEditor();
  editor.renameMission('First');
  editor.renameMission('Second');

  editor.undoEdit();

  expect(editor.getMission().name).toBe('First');
});

it('redoes an undone edit', async () => {
  const editor = await openEditor();
  editor.renameMission('Edited');
  editor.undoEdit();

  editor.redoEdit();

  expect(editor.getMission().name).toBe('Edited');
});

it('undoes consecutive edits with one coalesceKey together', async () => {
  const editor = await openEditor();
  editor.renameMission('E', { coalesceKey: 'name' });
  editor.renameMission('Ed', { coalesceKey: 'name' });

  editor.undoEdit();

  expect(editor.getMission().name).toBe('Original');
});

it('does not undo past a change from another device', async () => {
  const editor = await openEditor();
  editor.renameMission('Local');
  await editor.missionStore.saveRecord({
    ...editor.getMission(),
    name: 'Remote',
    updatedAt: '2027-01-10T12:05:00.000Z',
  });

  editor.undoEdit();

  expect(editor.getMission().name).toBe('Remote');
});

it('undoes an edit that preceded a forecast download, and keeps the forecast', async () => {
  const editor = await openEditor();
  editor.renameMission('Edited');
  await editor.missionStore.saveRecord({
    ...editor.getMission(),
    appliedWeatherSetId: 'weather-1',
    updatedAt: '2027-01-10T12:05:00.000Z',
  });

  editor.undoEdit();

  expect(editor.getMission()).toMatchObject({ name: 'Original', appliedWeatherSetId: 'weather-1' });
});
