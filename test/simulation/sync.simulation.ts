import { listMutations } from '@src/store/outboxTable';
import { startApiServer } from '@test/web/support/servers';

import { Simulation } from './simulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 3);
const STEP_COUNT = 150;
const EXPECTED_REFUSALS = ['NOT_FOUND', 'RECORD_DELETED'];

let server: Awaited<ReturnType<typeof startApiServer>>;

beforeAll(async () => {
  server = await startApiServer();
}, 300_000);

afterAll(() => server.stop());

describe.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))('seed %i', (seed) => {
  let simulation: Simulation;
  const listMemberDevices = () =>
    simulation.devices.filter(
      (device) => !simulation.isMemberRemoved || device !== simulation.removableDevice,
    );

  beforeAll(async () => {
    simulation = await Simulation.startSimulation(server.url, seed);
    for (let step = 0; step < STEP_COUNT; step += 1) {
      await simulation.runStep();
      if (step === STEP_COUNT / 2 && seed % 2 === 0) await simulation.removeMember();
    }
    await simulation.settleDevices();
  });

  afterAll(() => simulation.devices.forEach((device) => device.stopApp()));

  it("applies each device's messages once, in order", async () => {
    for (const device of listMemberDevices()) {
      const expectedIds = simulation.savedWrites
        .filter((write) => write.device === device && write.type === 'message')
        .map((write) => write.id);

      const messages = (await simulation.readServerChanges(device)).flatMap((change) =>
        change.type === 'message' && change.record && expectedIds.includes(change.id)
          ? [change.record]
          : [],
      );

      expect(
        messages.sort((first, second) => first.sequence - second.sequence).map(({ id }) => id),
      ).toEqual(expectedIds);
    }
  });

  it('applies every saved memo', async () => {
    for (const device of listMemberDevices()) {
      const expectedIds = simulation.savedWrites
        .filter((write) => write.device === device && write.type === 'memo')
        .map((write) => write.id);

      const changes = await simulation.readServerChanges(device);

      expect(changes.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
    }
  });

  it('refuses only edits of memos that were deleted or hidden', async () => {
    for (const device of listMemberDevices()) {
      const mutations = await listMutations((await device.getSession()).database);

      expect(
        mutations.filter(
          ({ operation, errorCode }) =>
            !/^(edit|delete)Memo$/.test(operation) || !EXPECTED_REFUSALS.includes(errorCode ?? ''),
        ),
      ).toEqual([]);
    }
  });

  it("leaves each device with its user's records as the server has them", async () => {
    // Older chat history is paged on demand, so only this run's messages are on every device.
    const isCompared = (type: string, record: object) =>
      type !== 'message' || ('body' in record && record.body === 'Simulated message');
    for (const device of listMemberDevices()) {
      const { database, sync } = await device.getSession();
      await sync.outbox.discardMutations(await listMutations(database));
      const serverEntries = (await simulation.readServerChanges(device)).flatMap(
        ({ type, id, record }) =>
          record && isCompared(type, record) ? [[`${type}/${id}`, record]] : [],
      );

      const rows = await database.runStatement<{ type: string; id: string; data: string }>(
        'select type, id, data from record where data is not null',
      );

      const deviceEntries = rows
        .filter(({ type, data }) => isCompared(type, JSON.parse(data)))
        .map(({ type, id, data }) => [`${type}/${id}`, JSON.parse(data)]);
      expect(Object.fromEntries(deviceEntries)).toEqual(Object.fromEntries(serverEntries));
    }
  });

  it('erases the space from the device only if its user was removed', async () => {
    const { database } = await simulation.removableDevice.getSession();

    const rows = await database.runStatement(
      'select id from record union all select content from outbox',
    );

    expect(rows.length === 0).toBe(simulation.isMemberRemoved);
  });
});
