import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../test/app';
import { Wordmark } from './features/auth/Wordmark';
import { HomeHeader } from './features/home/HomeHeader';

jest.mock('./features/home/HomeHeader', () => ({ HomeHeader: jest.fn() }));
jest.mock('./features/auth/Wordmark', () => ({ Wordmark: jest.fn() }));

test('a render error shows a screen from which the app recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.mocked(Wordmark).mockImplementation(() => {
    throw new Error('Injected render error.');
  });
  await renderApp({ startScreen: 'signIn' });
  await screen.findByText('Something went wrong');

  jest.mocked(Wordmark).mockReset();
  await pressButton('Try again');

  expect(await screen.findByText('Send me a code')).toBeVisible();
});

test('after a render error inside a network, the app returns to the network list', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.mocked(HomeHeader).mockImplementation(() => {
    throw new Error('Injected render error.');
  });
  await renderApp({ startScreen: 'networks' });
  await pressButton('Front House');

  await pressButton('Try again');

  expect(await screen.findByText('Your networks')).toBeVisible();
});
