import type { Role, SignInResult } from '@eavelight/api';

import { type ApiServer, type Fault, type NetworkSeed, startApiServer } from '../api-server';
import { NETWORK_ID } from '../factories';
import { TestPhone } from '../support/testPhone';

/** Gives each test a server, and stops its phones afterwards. */
export class SyncFixture {
  server!: ApiServer;
  owner!: SignInResult;
  private phones: TestPhone[] = [];

  constructor() {
    beforeEach(async () => {
      this.server = await startApiServer();
      this.owner = this.server.seedUser();
      this.phones = [];
    });
    afterEach(async () => {
      await Promise.all(this.phones.map((phone) => phone.engine.stop()));
      await this.server.close();
      expect(this.phones.flatMap((phone) => phone.errors)).toEqual([]);
    });
  }

  get serverRecords() {
    return this.server.getRecords(NETWORK_ID);
  }

  seedNetwork(seed: Partial<NetworkSeed> = {}) {
    return this.server.seedNetwork({ members: { [this.owner.user.id]: 'owner' }, ...seed });
  }

  async startPhone(session = this.owner, { isConnected = true } = {}) {
    const phone = new TestPhone(this.server.url);
    this.phones.push(phone);
    phone.setConnected(isConnected);
    await phone.startSignedIn(session);
    return phone;
  }

  /** Starts a phone that has opened and pulled the seeded network. */
  async startSyncedPhone(session = this.owner) {
    const phone = await this.startPhone(session);
    await phone.openNetwork(NETWORK_ID);
    await this.reconnect(phone);
    return phone;
  }

  async startOfflinePhone(session = this.owner) {
    const phone = await this.startSyncedPhone(session);
    await this.disconnect(phone);
    return phone;
  }

  addMember(role: Role) {
    const session = this.server.seedUser();
    this.server.setRole(NETWORK_ID, session.user.id, role);
    return session;
  }

  async signIn(phone: TestPhone, email: string) {
    await phone.engine.requestCode(email);
    await phone.engine.signIn(email, this.server.getSignInCode(email));
  }

  /** Waits for the running exchanges, which would otherwise upload the test's next edit. */
  async disconnect(phone: TestPhone) {
    phone.setConnected(false);
    await phone.engine.synchronize();
  }

  async reconnect(phone: TestPhone) {
    phone.setConnected(true);
    expect(await phone.engine.synchronize()).toBe(true);
  }

  injectFault(method: string, pathSuffix: string, fault: Fault) {
    this.server.setFaultInjector((request) =>
      request.method === method && request.path.endsWith(pathSuffix) ? fault : null,
    );
  }

  getRequests(method: string, pathSuffix: string) {
    return this.server.requests.filter(
      (request) => request.method === method && request.path.endsWith(pathSuffix),
    );
  }
}
