import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, pressControl, waitForTextRemoval } from '../../../../test/app';
import { renderSchedules } from '../../../../test/schedules/renderSchedules';

async function renderHome() {
  const app = await renderSchedules([{}], {
    layout: {
      devices: { Eave: 'pixel', Lamp: 'dim' },
      groups: { Roofline: ['Eave'], Shed: ['Lamp'] },
    },
  });
  await screen.findByText('On your lights');
  await openTab('Home');
  return app;
}

async function renderRunningSchedule() {
  const app = await renderHome();
  app.lights.simulator.setTime(Date.parse('2027-01-15T19:00-07:00'));
  await screen.findByText('Every evening until 11:00 PM');
  await screen.findByRole('switch', { name: /Roofline/, checked: true });
  return app;
}

it('shows the next schedule and leads to the list', async () => {
  await renderHome();

  await pressButton('Every evening starts tonight at 6:00 PM');

  expect(await screen.findByText('This week')).toBeOnTheScreen();
});

it('resumes the running schedule after a manual change', async () => {
  const app = await renderRunningSchedule();
  await pressControl('switch', /Roofline/);
  await waitFor(() => expect(app.lights.getOutput('Eave').isOn).toBe(false));

  await pressButton('Resume schedule');

  await waitForTextRemoval('Resume schedule');
  await waitFor(() => expect(app.lights.getOutput('Eave').isOn).toBe(true));
});

it('does not offer to resume after a change to lights without a schedule', async () => {
  const app = await renderRunningSchedule();

  await pressControl('switch', /Shed/);

  await waitFor(() => expect(app.lights.getOutput('Lamp').isOn).toBe(true));
  expect(screen.queryByText('Resume schedule')).toBeNull();
});
