import { getGroupScenes } from '@eavelight/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, renderApp } from '../../../../test/app';
import {
  buildLightState,
  buildScene,
  buildSceneCreate,
  buildSchedule,
} from '../../../../test/factories';

const LIMIT_PROMPT = 'Groups hold up to 5 scenes; replace one?';

/** Seeds "Scene 1" to "Scene `sceneCount`". The schedule "Evenings" uses the first. */
async function openGroup(sceneCount) {
  const app = await renderApp({
    seed(lights) {
      const groupId = lights.getGroup('Roofline').id;
      const scenes = Array.from({ length: sceneCount }, (_, index) =>
        buildScene({
          groupId,
          name: `Scene ${index + 1}`,
          order: index + 1,
          state: buildLightState({ on: true, mode: 'white', kelvin: 3000 + 100 * index }),
        }),
      );
      const schedule = buildSchedule({
        name: 'Evenings',
        enabled: false,
        groupIds: [groupId],
        action: { sceneId: scenes[0].id },
      });
      return { scenes, schedules: [schedule] };
    },
  });
  fireEvent.press(await screen.findByText('Roofline'));
  const getScenes = () =>
    getGroupScenes(app.getRecords().scenes, app.lights.getGroup('Roofline').id);
  return { ...app, getScenes, getSceneNames: () => getScenes().map(({ name }) => name) };
}

async function selectOption(sceneName, option) {
  fireEvent(await screen.findByRole('button', { name: sceneName }), 'longPress');
  await pressButton(option);
}

async function enterSceneName(name) {
  await pressButton('Save as scene');
  await fillField('Scene name', name);
}

it('recalls a scene and marks it active', async () => {
  const app = await openGroup(2);
  await pressButton('Scene 2');
  await waitFor(() =>
    expect(app.lights.getOutput('Light 1')).toMatchObject({ isOn: true, kelvin: 3100 }),
  );
  expect(screen.getByRole('button', { name: 'Scene 2' })).toBeSelected();
});

it('asks which scene a sixth replaces, and keeps five', async () => {
  const app = await openGroup(5);
  await enterSceneName('Sixth');
  expect(screen.getByText(LIMIT_PROMPT)).toBeOnTheScreen();
  await pressButton('Scene 3');
  await pressButton('Replace Scene 3');
  await waitFor(() =>
    expect(app.getSceneNames()).toEqual(['Scene 1', 'Scene 2', 'Sixth', 'Scene 4', 'Scene 5']),
  );
});

it('shows the replace prompt when another phone saved the fifth scene first', async () => {
  const app = await openGroup(4);
  app.setOnline(false);
  await enterSceneName('Mine');
  await pressButton('Save scene');
  await screen.findByText('5 of 5');
  const groupId = app.lights.getGroup('Roofline').id;
  app.server.applyEdit(app.networkId, {
    kind: 'createScene',
    groupId,
    scene: buildSceneCreate({ name: 'Theirs' }),
  });
  app.setOnline(true);

  await screen.findByText(LIMIT_PROMPT);
  await pressButton('Scene 2');
  await pressButton('Replace Scene 2');
  await waitFor(() =>
    expect(app.getSceneNames()).toEqual(['Scene 1', 'Mine', 'Scene 3', 'Scene 4', 'Theirs']),
  );
});

it('renames a scene', async () => {
  const app = await openGroup(1);
  await selectOption('Scene 1', 'Rename');
  await fillField('Scene name', 'Dinner');
  await pressButton('Save');
  await waitFor(() => expect(app.getSceneNames()).toEqual(['Dinner']));
});

it('reorders scenes', async () => {
  const app = await openGroup(3);
  await selectOption('Scene 3', 'Move earlier');
  await waitFor(() => expect(app.getSceneNames()).toEqual(['Scene 1', 'Scene 3', 'Scene 2']));
});

it('names the schedule that uses a scene before replacing it', async () => {
  const app = await openGroup(2);
  await pressButton('Scene 2');
  await screen.findByRole('button', { name: 'Scene 2', selected: true });
  await selectOption('Scene 1', 'Replace with the current look');
  await screen.findByText(/The schedule “Evenings”/);
  await pressButton('Replace scene');
  await waitFor(() =>
    expect(app.getScenes()[0]).toMatchObject({ name: 'Scene 1', state: { kelvin: 3100 } }),
  );
});

it('names the schedule that uses a scene before deleting it', async () => {
  const app = await openGroup(1);
  await selectOption('Scene 1', 'Delete');
  await screen.findByText(/The schedule “Evenings”/);
  await pressButton('Delete scene');
  await waitFor(() => expect(app.getScenes()).toEqual([]));
  expect(Object.values(app.getRecords().schedules)[0].action.kelvin).toBe(3000);
});
