import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildRooflineLayout,
  dragSlider,
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../../test/app';
import { buildEffect } from '../../../../../test/factories';

async function openEditor(effect) {
  const app = await renderApp({
    layout: buildRooflineLayout(1, 'pixel'),
    seed: () => ({ effects: effect ? [effect] : [] }),
  });
  await openTab('Effects');
  if (effect) fireEvent(await screen.findByRole('button', { name: effect.name }), 'longPress');
  await pressButton(effect ? 'Edit' : 'New effect');
  await screen.findByText('Save effect');
  return app;
}

async function startPreview(app) {
  await pressControl('switch', 'Preview on Roofline');
  await waitFor(() =>
    expect(app.lights.getOutput('Light 1')).toMatchObject({ isOn: true, mode: 'effect' }),
  );
}

const getSavedEffects = (app) => Object.values(app.getRecords().effects);

it('saves a new effect with reordered colors and spacing', async () => {
  const app = await openEditor();
  await fillField('Name', ' Birthday ');
  await pressButton(/^Color 2, /);
  await pressButton('Move earlier');
  await pressButton('Done');
  await dragSlider('Bulbs off', [1, 2]);
  await pressButton('Save effect');

  await waitFor(() =>
    expect(getSavedEffects(app)).toMatchObject([
      { name: 'Birthday', colors: ['#ec4899', '#22c3ee'], offPixelCount: 2, version: 1 },
    ]),
  );
});

it('requires a name', async () => {
  await openEditor();
  await pressButton('Save effect');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('keeps at least two colors', async () => {
  await openEditor();
  await pressButton(/^Color 1, /);
  expect(await screen.findByRole('button', { name: 'Remove this color' })).toBeDisabled();
});

it('restores the lights when a preview is discarded', async () => {
  const app = await openEditor();
  await fillField('Name', 'Draft');
  await startPreview(app);
  await pressButton('Back');
  await pressButton('Discard changes');
  await waitFor(() => expect(app.lights.getOutput('Light 1').isOn).toBe(false));
});

it('keeps a previewed effect playing after it is saved', async () => {
  const app = await openEditor();
  await fillField('Name', 'Keeper');
  await startPreview(app);
  await pressButton('Save effect');
  expect(await screen.findByRole('button', { name: 'Keeper', selected: true })).toBeOnTheScreen();
  expect(app.lights.getOutput('Light 1').mode).toBe('effect');
});

it('keeps an edit that lost a conflict as a copy', async () => {
  const effect = buildEffect({ name: 'Party', version: 1, speed: 5 });
  const app = await openEditor(effect);
  app.setOnline(false);
  await dragSlider('Speed', [9]);
  await pressButton('Save effect');
  await screen.findByText('Saved “Party”');
  app.server.applyEdit(app.networkId, {
    kind: 'saveEffect',
    effect: { ...effect, version: 3, speed: 2 },
  });
  app.setOnline(true);

  await screen.findByText('Someone else changed “Party”');
  await pressButton('Keep mine as a copy');
  await waitFor(() =>
    expect(getSavedEffects(app)).toMatchObject([
      { name: 'Party', speed: 2 },
      { name: 'Party copy', speed: 9 },
    ]),
  );
});
