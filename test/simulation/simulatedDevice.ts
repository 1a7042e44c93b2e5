import axios from 'axios';

import { Authenticator } from '@src/auth/authenticator';
import type { UserSession } from '@src/auth/userSession';
import type { Tokens } from '@src/lib/api/generated';
import { FakeDatabases } from '@test/fakes/fakeDatabases';
import { FakeTokenStorage } from '@test/fakes/fakeTokenStorage';

import { FaultyProcess } from './faultyProcess';

export async function requestTokens(apiUrl: string, email: string): Promise<Tokens> {
  return (await axios.post<Tokens>(`${apiUrl}/dev/logins`, { email }, { proxy: false })).data;
}

/** A phone that runs the app's real sign-in and sync code against a real server. */
export class SimulatedDevice {
  /** From 0 to 1; at 1 the device is offline. */
  packetLossRate = 0;
  clockOffsetMs = 0;
  process!: FaultyProcess;
  private authenticator?: Authenticator;
  private readonly databases = new FakeDatabases();
  private readonly tokenStorage = new FakeTokenStorage();

  constructor(
    private readonly apiUrl: string,
    readonly member: { email: string; userId: string; personId: string },
    private readonly getRandom: () => number,
  ) {}

  /** Returns the session, after starting the app or signing in again where that is needed. */
  async getSession(): Promise<UserSession> {
    const runningSession = this.authenticator?.stateStore.getState().session;
    if (runningSession && !this.process.isKilled) return runningSession;
    this.stopApp();
    this.tokenStorage.tokens ??= await requestTokens(this.apiUrl, this.member.email);
    this.process = new FaultyProcess({
      apiUrl: this.apiUrl,
      databases: this.databases,
      tokenStorage: this.tokenStorage,
      isPacketLost: () => this.getRandom() < this.packetLossRate,
    });
    this.authenticator = new Authenticator(this.process.adapters);
    const session = await this.authenticator.restoreSession();
    if (!session) throw new Error(`The session of ${this.member.email} did not open`);
    session.sync.startEngine();
    return session;
  }

  stopApp(): void {
    if (!this.authenticator) return;
    this.process.killProcess();
    this.authenticator.stateStore.getState().session?.sync.stopEngine();
  }

  /** Restarts with an access token that the server refuses, and with `isSignInEnded` a refresh token too. */
  invalidateTokens(isSignInEnded: boolean): void {
    this.stopApp();
    const { tokens } = this.tokenStorage;
    this.tokenStorage.tokens = tokens && {
      accessToken: `${tokens.accessToken}invalid`,
      refreshToken: isSignInEnded ? 'invalid' : tokens.refreshToken,
    };
  }

  /** Runs `runTask` on the current session. Resolves with false if it fails or the app is killed first. */
  async runInApp(runTask: (session: UserSession) => Promise<unknown>): Promise<boolean> {
    const session = await this.getSession();
    const completion = runTask(session).then(
      () => true,
      () => false,
    );
    return Promise.race([completion, this.process.termination.then(() => false)]);
  }
}
