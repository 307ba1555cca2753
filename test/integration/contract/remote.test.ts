import { randomUUID } from 'node:crypto';

import type { IntegrationKind } from '@eavelight/api';

import { describeContract, expectError, expectSchema } from './describeContract';

describeContract((context) => {
  const hookRequest = { group: 'roofline', action: 'on' } as const;

  async function createIntegration(kind: IntegrationKind) {
    await context.createGroup();
    const result = await context.api.createIntegration(context.networkId, {
      id: randomUUID(),
      kind,
    });
    expectSchema('IntegrationToken', result);
    return { id: result.integration.id, token: result.token };
  }

  test('a pairing code expires in the future', async () => {
    const pairingCode = await context.api.createPairingCode(context.networkId);

    expectSchema('PairingCode', pairingCode);
    expect(Date.parse(pairingCode.expiresAt)).toBeGreaterThan(Date.now());
  });

  test('unpairing without a gateway starts no Key Refresh', async () => {
    await context.api.unpairGateway(context.networkId);

    expect(await context.api.getNetwork(context.networkId)).toMatchObject({ keyGeneration: 0 });
  });

  test('a command needs a gateway', async () => {
    const command = { kind: 'resumeSchedule', target: { kind: 'network' } } as const;

    const request = context.api.sendCommand(context.networkId, {
      senderId: randomUUID(),
      sequence: 1,
      command,
    });

    await expectError(request, 409, 'no_gateway');
  });

  test('an integration is listed with the end of its token until it is deleted', async () => {
    const { api, networkId } = context;
    const { id, token } = await createIntegration('ifttt');
    expect(await api.listIntegrations(networkId)).toMatchObject({
      integrations: [{ id, enabled: true, tokenRef: token.slice(-4) }],
    });

    await api.deleteIntegration(networkId, id);

    expect(await api.listIntegrations(networkId)).toEqual({ integrations: [] });
  });

  test('a replaced token stops working', async () => {
    const { api, networkId } = context;
    const { id, token } = await createIntegration('ifttt');

    const replacement = await api.replaceIntegrationToken(networkId, id);

    await expectError(api.callIftttHook(token, hookRequest), 401, 'unauthenticated');
    await expectError(api.callIftttHook(replacement.token, hookRequest), 409, 'no_gateway');
  });

  test('a disabled token stops working', async () => {
    const { api, networkId } = context;
    const { id, token } = await createIntegration('voice');
    await expectError(api.callVoiceHook(token, { phrase: 'lights on' }), 409, 'no_gateway');

    await api.updateIntegration(networkId, id, { enabled: false });

    await expectError(api.callVoiceHook(token, { phrase: 'lights on' }), 401, 'unauthenticated');
  });

  test('a webhook reports an unknown group', async () => {
    const { token } = await createIntegration('ifttt');

    await expectError(
      context.api.callIftttHook(token, { ...hookRequest, group: 'Pool' }),
      422,
      'unknown_name',
    );
  });

  test('marking an unknown notification as read changes nothing', async () => {
    await context.api.markNotificationsRead({ notificationIds: [randomUUID()] });

    expect(await context.api.listNotifications()).toEqual({ notifications: [] });
  });
});
