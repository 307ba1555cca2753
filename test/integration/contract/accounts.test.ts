import { waitUntil } from '../../support/waitUntil';
import { describeContract, expectError, expectSchema } from './describeContract';

describeContract((context) => {
  test('a sign-in code works once, as people type it', async () => {
    const api = context.createClient(null);
    const email = ' Pat@Example.com ';
    const digits = await context.server.receiveSignInCode('pat@example.com', () =>
      api.requestCode({ email }),
    );
    const code = `${digits.slice(0, 4)} ${digits.slice(4)}`;

    const result = await api.verifyCode({ email, code });

    expectSchema('SignInResult', result);
    expect(result.user).toMatchObject({ email: 'pat@example.com', displayName: 'pat' });
    await expectError(api.verifyCode({ email, code }), 400, 'invalid_code');
  });

  test('an invalid e-mail address is named in the error', async () => {
    await expect(context.api.requestCode({ email: 'pat' })).rejects.toMatchObject({
      status: 422,
      fields: [{ field: 'email' }],
    });
  });

  test('a profile update changes only its fields', async () => {
    const { api, owner } = context;
    await api.updateUser({ displayName: 'Pat', favoriteEffectIds: ['builtin-candy-cane'] });

    await api.updateUser({ notificationSettings: { email: false } });

    expect(await api.getUser()).toEqual({
      ...owner.user,
      displayName: 'Pat',
      favoriteEffectIds: ['builtin-candy-cane'],
      notificationSettings: { ...owner.user.notificationSettings, email: false },
    });
  });

  test('sign-out ends only its own session, and closes its socket', async () => {
    const otherSession = await context.signIn(context.owner.user.email);
    const events = await context.recordEvents();

    await context.api.signOut();

    await expectError(context.api.getUser(), 401, 'unauthenticated');
    expect(await otherSession.api.getUser()).toEqual(context.owner.user);
    await waitUntil(() => expect(events).toContainEqual(['disconnect']));
  });

  test('signing out of all phones ends every session', async () => {
    const otherSession = await context.signIn(context.owner.user.email);

    await context.api.signOutAll();

    await expectError(otherSession.api.getUser(), 401, 'unauthenticated');
  });
});
