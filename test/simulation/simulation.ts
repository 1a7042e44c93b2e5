import { randomUUID } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';

import { HOUR_MS } from '@domain/local-date';
import type { Change, ChangesPage, Memo, Message } from '@src/lib/api/generated';
import type { NewMutation } from '@src/lib/sync/outbox';
import { listMutations } from '@src/store/outboxTable';
import { RecordReader } from '@src/store/recordReader';

import { requestTokens, SimulatedDevice } from './simulatedDevice';

const MAX_SETTLE_ROUND_COUNT = 10;

type DemoMember = SimulatedDevice['member'] & { key: string };

/** Mulberry32: returns numbers from 0 to 1, the same for the same seed. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Random writes and faults on four devices of one family. The seed fixes the choices, not the timing. */
export class Simulation {
  /** The writes that a device committed locally, and so showed as saved, oldest first. */
  readonly savedWrites: { device: SimulatedDevice; type: 'memo' | 'message'; id: string }[] = [];
  readonly devices: SimulatedDevice[];
  /** Its user may be removed from the space during the run. */
  readonly removableDevice: SimulatedDevice;
  isMemberRemoved = false;
  private readonly getRandom: () => number;

  private constructor(
    private readonly apiUrl: string,
    readonly spaceId: string,
    members: DemoMember[],
    seed: number,
  ) {
    this.getRandom = createRandom(seed);
    const createDevice = (key: string) => {
      const member = members.find((candidate) => candidate.key === key) as DemoMember;
      return new SimulatedDevice(apiUrl, member, createRandom(this.getRandom() * 2 ** 31));
    };
    this.removableDevice = createDevice('anna');
    this.devices = [
      createDevice('mei'),
      createDevice('mei'),
      createDevice('wei'),
      this.removableDevice,
    ];
  }

  static async startSimulation(apiUrl: string, seed: number): Promise<Simulation> {
    const { data } = await axios.post(`${apiUrl}/dev/demo-families`, {}, { proxy: false });
    const simulation = new Simulation(apiUrl, data.spaceId, data.members, seed);
    await simulation.settleDevices();
    return simulation;
  }

  async runStep(): Promise<void> {
    const device = this.pickValue(this.devices);
    const writeActions = [
      this.createMemo,
      this.editMemo,
      this.editMemo,
      this.sendMessage,
      this.sendMessage,
      this.syncDevice,
      this.syncDevice,
    ];
    await this.pickValue([...writeActions, this.injectFault, this.injectFault]).call(this, device);
  }

  async removeMember(): Promise<void> {
    const client = await this.createClient(this.devices[0] as SimulatedDevice);
    await client.delete(`/members/${this.removableDevice.member.userId}`);
    this.isMemberRemoved = true;
  }

  /** Ends the faults, and syncs until every queue has drained and every device has pulled after that. */
  async settleDevices(): Promise<void> {
    for (const device of this.devices) {
      await device.getSession();
      device.packetLossRate = 0;
      device.process.remainingStatementCount = Infinity;
    }
    for (let round = 0, cleanRoundCount = 0; cleanRoundCount < 2; round += 1) {
      if (round > MAX_SETTLE_ROUND_COUNT)
        throw new Error(`The queues did not drain in ${round} rounds`);
      const results = this.devices.map((device) =>
        device.runInApp(async ({ sync, database }) => {
          await sync.syncNow();
          if ((await listMutations(database, "state != 'failed'")).length > 0)
            throw new Error('The queue is not empty');
        }),
      );
      cleanRoundCount = (await Promise.all(results)).every(Boolean) ? cleanRoundCount + 1 : 0;
    }
  }

  /** Reads the whole feed of a device's user, with no faults. */
  async readServerChanges(device: SimulatedDevice): Promise<Change[]> {
    const client = await this.createClient(device);
    const changes: Change[] = [];
    for (let page = { cursor: '', hasMore: true }; page.hasMore;) {
      const { data } = await client.get<ChangesPage>('/changes', {
        params: { cursor: page.cursor },
      });
      changes.push(...data.changes);
      page = data;
    }
    return changes;
  }

  private async createClient(device: SimulatedDevice): Promise<AxiosInstance> {
    const { accessToken } = await requestTokens(this.apiUrl, device.member.email);
    return axios.create({
      baseURL: `${this.apiUrl}/spaces/${this.spaceId}`,
      headers: { Authorization: `Bearer ${accessToken}` },
      proxy: false,
    });
  }

  private pickValue<Value>(values: Value[]): Value {
    return values[Math.floor(this.getRandom() * values.length)] as Value;
  }

  private async injectFault(device: SimulatedDevice): Promise<void> {
    await device.getSession();
    this.pickValue<() => unknown>([
      () => (device.packetLossRate = this.pickValue([0, 0.1, 0.3, 1])),
      () => (device.packetLossRate = this.pickValue([0.1, 0.3])),
      () => (device.process.remainingStatementCount = Math.floor(this.getRandom() * 40)),
      () => (device.clockOffsetMs = this.pickValue([-48, -1, 1, 48]) * HOUR_MS),
      () => device.invalidateTokens(this.getRandom() < 0.3),
    ])();
  }

  private async syncDevice(device: SimulatedDevice): Promise<void> {
    await device.runInApp(({ sync }) => {
      sync.socket.connectSocket();
      return sync.syncNow();
    });
  }

  /** Queues the write that `createMutation` returns, and reports whether it was saved. */
  private saveWrite(
    device: SimulatedDevice,
    createMutation: (reader: RecordReader) => Promise<NewMutation>,
  ): Promise<boolean> {
    return device.runInApp(async ({ sync, database }) => {
      const mutation = await createMutation(new RecordReader(database, this.spaceId));
      await sync.outbox.enqueueMutations(this.spaceId, [mutation]);
    });
  }

  async createMemo(device: SimulatedDevice): Promise<void> {
    const body = {
      id: randomUUID(),
      title: 'Simulated memo',
      kind: 1,
      startLocal: '2040-03-01T09:00',
      zone: 'Asia/Shanghai',
    };
    const isSaved = await this.saveWrite(device, async (reader) => {
      const [template] = await reader.listRecords('memo', { limit: 1 });
      const record = { ...(template as Memo), ...body, authorId: device.member.userId };
      return {
        operation: 'createMemo',
        body,
        label: body.title,
        effects: [{ action: 'put', type: 'memo', record }],
      };
    });
    if (isSaved) this.savedWrites.push({ device, type: 'memo', id: body.id });
  }

  /** Edits, hides, shares or deletes one of the run's memos. The server may refuse any of these. */
  private async editMemo(device: SimulatedDevice): Promise<void> {
    const text = randomUUID();
    const changes = this.pickValue([
      { notes: text },
      { notes: text },
      { place: text },
      { place: null },
      { private: true },
      { private: false },
      null,
    ]);
    const memoFraction = this.getRandom();
    await this.saveWrite(device, async (reader) => {
      const memos = await reader.listRecords('memo', {
        condition: ["data ->> 'title' = 'Simulated memo'"],
      });
      const memo = memos[Math.floor(memoFraction * memos.length)];
      if (!memo) throw new Error('The device has no memo to edit');
      const { id, version: baseVersion, title: label } = memo;
      const path = { memoId: id };
      if (!changes)
        return {
          operation: 'deleteMemo',
          path,
          body: { scope: 'all' },
          label,
          effects: [{ action: 'delete', type: 'memo', id }],
        };
      const body = {
        changes,
        baseVersion,
        editedAt: new Date(Date.now() + device.clockOffsetMs).toISOString(),
      };
      return {
        operation: 'editMemo',
        path,
        body,
        label,
        effects: [{ action: 'patch', type: 'memo', id, fields: changes }],
      };
    });
  }

  async sendMessage(device: SimulatedDevice): Promise<void> {
    const body = { id: randomUUID(), body: 'Simulated message' };
    const isSaved = await this.saveWrite(device, async (reader) => {
      const [chat] = await reader.listRecords('chat', {
        condition: ["data ->> 'memberIds' is null"],
      });
      if (!chat) throw new Error('The device has no whole-family chat');
      const record = {
        ...body,
        chatId: chat.id,
        sequence: 0,
        sentAt: new Date().toISOString(),
      } as Message;
      return {
        operation: 'sendMessage',
        path: { chatId: chat.id },
        body,
        label: body.body,
        effects: [{ action: 'put', type: 'message', record }],
      };
    });
    if (isSaved) this.savedWrites.push({ device, type: 'message', id: body.id });
  }
}
