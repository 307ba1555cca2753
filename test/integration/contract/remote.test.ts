import { randomUUID } from 'node:crypto';

import type { IntegrationKind } from '@eavelight/api';

import { buildSceneCreate } from '../../factories';
import { waitUntil } from '../../support/waitUntil';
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

  function sendCommand() {
    const command = { kind: 'resumeSchedule', target: { kind: 'network' } } as const;
    return context.api.sendCommand(context.networkId, { senderId: 'phone', sequence: 1, command });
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

  test('a pairing code works once', async () => {
    const { api, networkId } = context;
    const { code } = await api.createPairingCode(networkId);

    const credentials = await api.pairGateway({ code: code.toLowerCase(), name: 'Garage' });

    expectSchema('GatewayCredentials', credentials);
    expect(await api.getNetwork(networkId)).toMatchObject({
      gatewayId: credentials.gatewayId,
      gateway: { name: 'Garage', isOnline: false, lastSeenAt: null },
    });
    await expectError(api.pairGateway({ code, name: 'Shed' }), 400, 'invalid_code');
  });

  test('unpairing is announced and changes the keys', async () => {
    const { api, networkId } = context;
    await context.pairGateway();
    const events = await context.recordEvents();

    await api.unpairGateway(networkId);

    expect(await api.getNetwork(networkId)).toMatchObject({ gateway: null, keyGeneration: 1 });
    await waitUntil(() => expect(events).toContainEqual(['gateway', { networkId, gateway: null }]));
  });

  test('a command needs a gateway that is online and in range', async () => {
    await expectError(sendCommand(), 409, 'no_gateway');

    await context.pairGateway();
    await expectError(sendCommand(), 409, 'gateway_offline');

    await context.startGateway(false);
    await expectError(sendCommand(), 409, 'gateway_out_of_range');

    await context.startGateway();
    expect(await sendCommand()).toEqual({ summary: null });
  });

  test('a webhook runs a scene and records its use', async () => {
    const { api, networkId } = context;
    const { token } = await createIntegration('ifttt');
    await context.createGroup({ name: 'Porch', scenes: [buildSceneCreate({ name: 'Evening' })] });
    await context.startGateway();

    const result = await api.callIftttHook(token, { group: 'PORCH', scene: 'evening' });

    expect(result).toEqual({ summary: 'Porch: Evening' });
    expect(await api.listIntegrations(networkId)).toMatchObject({
      integrations: [{ lastUsedAt: expect.any(String) }],
    });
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

  test('a webhook reports an ambiguous scene', async () => {
    const { token } = await createIntegration('ifttt');
    const scenes = ['Party', 'PARTY'].map((name) => buildSceneCreate({ name }));
    await context.createGroup({ name: 'Pool', scenes });

    await expectError(
      context.api.callIftttHook(token, { group: 'Pool', scene: 'party' }),
      422,
      'ambiguous_name',
    );
  });

  test('a webhook needs a scene or an action', async () => {
    const { token } = await createIntegration('ifttt');

    await expectError(
      context.api.callIftttHook(token, { group: 'Roofline' }),
      422,
      'invalid_request',
    );
  });

  test('marking an unknown notification as read changes nothing', async () => {
    await context.api.markNotificationsRead({ notificationIds: [randomUUID()] });

    expect(await context.api.listNotifications()).toEqual({ notifications: [] });
  });
});
