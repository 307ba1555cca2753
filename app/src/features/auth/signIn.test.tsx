import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton, renderApp } from '../../../../test/app';

async function requestCode(email) {
  await fillField('E-mail', email);
  await pressButton('Send me a code');
}

test('a padded address and a pasted code with a space sign in', async () => {
  const { server } = await renderApp({ startScreen: 'signIn' });
  await requestCode(' Pat@Example.com ');
  await screen.findByText('pat@example.com');

  const code = server.getSignInCode('pat@example.com');
  await fillField('Code', `${code.slice(0, 4)} ${code.slice(4)}`);

  expect(await screen.findByText('Front House')).toBeVisible();
});

test('an invalid address is explained and not sent', async () => {
  const { server } = await renderApp({ startScreen: 'signIn' });

  await requestCode('pat.example.com');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeVisible();
  expect(server.requests).toEqual([]);
});

test('an unreachable server is reported and the address is kept', async () => {
  const app = await renderApp({ startScreen: 'signIn' });
  app.setOnline(false);

  await requestCode('pat@example.com');

  expect(await screen.findByText(/Check your internet connection/)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('pat@example.com');
});

test('a resent code signs in after a wrong one', async () => {
  const { server } = await renderApp({ startScreen: 'signIn' });
  await requestCode('pat@example.com');
  await screen.findByText('pat@example.com');
  const wrongCode = server
    .getSignInCode('pat@example.com')
    .replace(/\d/, (digit) => String(9 - Number(digit)));
  await fillField('Code', wrongCode);
  await screen.findByText(/That code is wrong or has expired/);

  await pressButton('Send a new code');
  await screen.findByText('A new code is on its way.');
  await fillField('Code', server.getSignInCode('pat@example.com'));

  expect(await screen.findByText('Your networks')).toBeVisible();
});

test('a revoked session returns to sign-in with the address filled in', async () => {
  const { server, user } = await renderApp();

  act(() => server.revokeSessions(user.id));

  expect(await screen.findByText(/You were signed out/)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
});
