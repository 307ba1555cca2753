import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildRooflineLayout,
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  waitForTextRemoval,
} from '../../../../test/app';
import { buildEffect, buildLightState, buildSchedule } from '../../../../test/factories';

async function openEffects(options = {}) {
  const app = await renderApp({ layout: buildRooflineLayout(2, 'pixel'), ...options });
  await openTab('Effects');
  return app;
}

const showOptions = async (name) =>
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
const getPalette = () => screen.getByLabelText(/^Palette: /).props['aria-label'];

it('plays a tile on the chosen group and marks it active', async () => {
  const layout = {
    devices: { Eave: 'pixel', Rail: 'pixel' },
    groups: { Deck: ['Rail'], Roofline: ['Eave'] },
  };
  const app = await openEffects({ layout });
  await pressButton(/^Lights: /);
  await pressControl('radio', 'Roofline');
  await pressButton('Aurora');

  expect(await screen.findByRole('button', { name: 'Aurora', selected: true })).toBeOnTheScreen();
  await waitFor(() => expect(app.lights.getOutput('Eave').mode).toBe('effect'));
  expect(app.lights.getOutput('Rail').isOn).toBe(false);
});

it('finds an effect by its holiday', async () => {
  await openEffects();
  await fillField('Search effects', ' Hanukkah');
  expect(await screen.findByText('Festival of Lights')).toBeOnTheScreen();
  expect(screen.queryByText('Aurora')).toBeNull();
});

it('collapses a section', async () => {
  await openEffects();
  await pressButton('Everyday');
  await waitForTextRemoval('Aurora');
  expect(screen.getByRole('button', { name: 'Everyday' })).toBeCollapsed();
});

it("adds a favorite to the user's account", async () => {
  await openEffects();
  await showOptions('Aurora');
  await pressButton('Add to favorites');
  expect(await screen.findByText('Favorites')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getAllByText('Aurora')).toHaveLength(2));
});

it('shows two palettes for two rerolls, and saves the second as a scene with its effect', async () => {
  const app = await openEffects();
  await pressButton('Randomize');
  const firstPalette = getPalette();
  await pressButton('Randomize');
  const secondPalette = getPalette();
  expect(secondPalette).not.toBe(firstPalette);

  await pressButton('Save');
  await fillField('Scene name', 'Lucky');
  await pressButton('Save scene');

  await waitFor(() => expect(Object.values(app.getRecords().scenes)).toHaveLength(1));
  const [scene] = Object.values(app.getRecords().scenes);
  expect(scene).toMatchObject({
    name: 'Lucky',
    randomized: true,
    groupId: app.lights.getGroup('Roofline').id,
  });
  expect(secondPalette).toContain(app.getRecords().effects[scene.state.effectId].colors.join(', '));
});

it('says that standard lights need the app or a gateway to move', async () => {
  await openEffects({ layout: buildRooflineLayout(2) });
  expect(
    await screen.findByText(/^2 lights here move only while this app is open/),
  ).toBeOnTheScreen();
});

it('names the schedule that uses an effect before deleting it', async () => {
  const effect = buildEffect({ name: 'Pool Party' });
  const action = buildLightState({ mode: 'effect', effectId: effect.id });
  const app = await openEffects({
    seed: (lights) => ({
      effects: [effect],
      schedules: [
        buildSchedule({ name: 'Summer', action, groupIds: [lights.getGroup('Roofline').id] }),
      ],
    }),
  });
  await showOptions('Pool Party');
  await pressButton('Delete');
  expect(await screen.findByText(/The schedule “Summer”/)).toBeOnTheScreen();
  await pressButton('Delete effect');

  await waitFor(() => expect(app.getRecords().effects).toEqual({}));
  expect(Object.values(app.getRecords().schedules)[0].action.mode).toBe('color');
});

it('mounts only the first rows of 1,000 effects', async () => {
  const effects = Array.from({ length: 1000 }, (_, index) =>
    buildEffect({ name: `Look ${index + 1}` }),
  );
  await openEffects({ seed: () => ({ effects }) });
  await screen.findByText('Look 1');
  expect(screen.getAllByText(/^Look /).length).toBeLessThan(100);
});
