import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fillField, pressButton, renderApp } from '../../../../test/app';

async function submitPhrase(phrase) {
  await pressButton('Voice control');
  await fillField('Type a command', phrase);
  await pressButton('Send command');
}

async function startListening() {
  const recognition = { stop: jest.fn(), cancel: jest.fn() };
  const startRecognition = jest.fn(() => recognition);
  const app = await renderApp({
    services: { speechRecognizer: { isAvailable: async () => true, startRecognition } },
  });
  await pressButton('Voice control');
  await screen.findByText('Listening…');
  return { app, recognition, listener: startRecognition.mock.calls[0][1] };
}

it('carries out a typed phrase and undoes it', async () => {
  const app = await renderApp();
  await submitPhrase('make the roofline red');
  expect(await screen.findByText('Set Roofline to red')).toBeOnTheScreen();
  await waitFor(() => expect(app.lights.getOutput('Light 1').color).toBe('#ff0000'));

  await pressButton('Undo');
  await screen.findByText('Undone');
  await waitFor(() => expect(app.lights.getOutput('Light 1').isOn).toBe(false));
});

it('names an unknown group and keeps the typed text', async () => {
  await renderApp();
  await submitPhrase('turn on the garage');
  expect(await screen.findByText(/couldn’t find “garage”/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Type a command')).toHaveDisplayValue('turn on the garage');
});

it('offers no undo for a command that was not sent', async () => {
  await renderApp({ central: { bluetoothState: 'poweredOff' } });
  await submitPhrase('lights on');
  await screen.findAllByText('Out of range and no gateway');
  await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
  expect(screen.queryByText('Undo')).toBeNull();
});

it('announces that a command was not sent', async () => {
  await renderApp({ central: { bluetoothState: 'poweredOff' } });
  await submitPhrase('roofline on');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Turn on Roofline. Out of range and no gateway',
    ),
  );
});

it('offers undo again after an undo that was not sent', async () => {
  const app = await renderApp();
  await submitPhrase('lights on');
  await screen.findByText('Undo');
  act(() => app.lights.simulator.updateCentral('phone', { bluetoothState: 'poweredOff' }));
  await pressButton('Undo');
  await screen.findByText('Undo didn’t reach your lights. Try again.');
  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

it('carries out the final transcript of speech', async () => {
  const { app, listener } = await startListening();
  act(() => listener.onTranscript('lights blue', true));
  await waitFor(() => expect(app.lights.getOutput('Light 2').color).toBe('#0000ff'));
});

it('links to the system settings when the microphone is denied', async () => {
  const { app, listener } = await startListening();
  act(() => listener.onEnd('permissionDenied'));
  await pressButton('Open settings');
  expect(app.services.openSystemSettings).toHaveBeenCalledWith('app');
});

it('stops recording when the sheet closes', async () => {
  const { recognition } = await startListening();
  await pressButton('Close');
  expect(recognition.cancel).toHaveBeenCalled();
});
