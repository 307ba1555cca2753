import { randomUUID } from 'node:crypto';

import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, openSettingsRow, pressButton, renderApp } from '../../../../test/app';

function renderWithEntries(entryCount) {
  const activity = Array.from({ length: entryCount }, (_, index) => ({
    id: randomUUID(),
    occurredAt: new Date(2025, 2, 20 - index, 18, 30).toISOString(),
    actorName: 'Sam',
    action: 'deviceAdded' as const,
    subjectName: `Lamp ${index + 1}`,
    subjectCount: 1,
  }));
  return renderApp({ role: 'member', seed: () => ({ activity }) });
}

test('an entry says who changed what and when', async () => {
  await renderWithEntries(1);

  await openSettingsRow('Activity');

  expect(await screen.findByText('Sam added the device “Lamp 1”')).toBeOnTheScreen();
  expect(screen.getByText('Mar 20, 2025')).toBeOnTheScreen();
  expect(screen.getByText('6:30 PM')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await renderWithEntries(60);
  await openSettingsRow('Activity');
  await screen.findByText(/“Lamp 1”/);
  const getList = () => screen.UNSAFE_getAllByType(FlashList['type']).at(-1);
  expect(getList().props.data).toHaveLength(50);

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data.length).toBe(60));
});

test('a failed load recovers when the connection returns', async () => {
  const { setOnline } = await renderWithEntries(1);
  setOnline(false);
  await openSettingsRow('Activity');
  await screen.findByText(/Can’t reach Eavelight/);

  setOnline(true);

  expect(await screen.findByText(/“Lamp 1”/)).toBeOnTheScreen();
});

test('a search continues into older pages on request', async () => {
  await renderWithEntries(60);
  await openSettingsRow('Activity');

  await fillField('Search activity', 'sam lamp 57');
  await pressButton('Search older activity');

  expect(await screen.findByText(/“Lamp 57”/)).toBeOnTheScreen();
  expect(screen.queryByText(/“Lamp 1”/)).toBeNull();
});
