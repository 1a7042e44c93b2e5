import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { listMutations } from '@src/store/outboxTable';
import { SERVER_BUILD } from '@test/web/support/builds';
import { resolveRepositoryPath } from '@test/web/support/paths';
import { startApiServer } from '@test/web/support/servers';

import type { SimulatedDevice } from './simulatedDevice';
import { Simulation } from './simulation';

const MAX_DUMP_BYTES = 50_000_000;
/** The command validates the server's whole configuration, and uses only DATABASE_URL. */
const COMMAND_SETTINGS = {
  ...process.env,
  JWT_SECRET: randomUUID(),
  PUBLIC_URL: 'http://localhost',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@kinyard.example',
  MEDIA_DIRECTORY: 'data/media',
};

let server: Awaited<ReturnType<typeof startApiServer>>;
let simulation: Simulation;
/** Writes after the backup, and holds one more in its queue during the restore. */
let writer: SimulatedDevice;
let reader: SimulatedDevice;
let lostIds: string[];
let queuedId: string | undefined;

/** Follows the procedure in docs/operations.md. */
async function restoreDump(dump: Buffer): Promise<void> {
  const { databaseUrl } = server;
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const maintenanceOption = `--maintenance-db=${databaseUrl.replace(databaseName, 'postgres')}`;
  execFileSync('dropdb', [maintenanceOption, '--force', databaseName]);
  execFileSync('createdb', [
    maintenanceOption,
    '--template=template0',
    '--encoding=UTF8',
    databaseName,
  ]);
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`], {
    input: dump,
  });
  const commandPath = resolveRepositoryPath(
    SERVER_BUILD.outputDirectory,
    'src/cli/finish-restore.js',
  );
  execFileSync(process.execPath, [commandPath], {
    cwd: resolveRepositoryPath('backend'),
    env: { ...COMMAND_SETTINGS, DATABASE_URL: databaseUrl },
  });
}

async function createLedgerEntry(device: SimulatedDevice): Promise<string> {
  const { api } = await device.getSession();
  const { id } = await api.sendRequest('createLedgerEntry', {
    path: { spaceId: simulation.spaceId },
    body: {
      id: randomUUID(),
      kind: 'expense',
      shared: false,
      amountMinor: 500,
      currency: 'GBP',
      payerPersonId: device.member.personId,
      splits: [],
      category: 'dining',
      date: '2040-03-01',
      note: null,
      receiptMediaId: null,
    },
  });
  return id;
}

async function listServerIds(device: SimulatedDevice): Promise<string[]> {
  return (await simulation.readServerChanges(device)).map(({ id }) => id);
}

async function listDeviceIds(device: SimulatedDevice): Promise<string[]> {
  const { database } = await device.getSession();
  const rows = await database.runStatement<{ id: string }>(
    'select id from record where data is not null',
  );
  return rows.map(({ id }) => id);
}

beforeAll(async () => {
  server = await startApiServer();
  simulation = await Simulation.startSimulation(server.url, 1);
  [reader, , writer] = simulation.devices as [SimulatedDevice, SimulatedDevice, SimulatedDevice];
  const dump = execFileSync('pg_dump', ['--format=custom', server.databaseUrl], {
    maxBuffer: MAX_DUMP_BYTES,
  });

  await simulation.createMemo(writer);
  await simulation.sendMessage(writer);
  lostIds = [...simulation.savedWrites.map(({ id }) => id), await createLedgerEntry(writer)];
  await simulation.settleDevices();
  expect(await listDeviceIds(reader)).toContain(lostIds[0]);
  writer.packetLossRate = 1;
  await simulation.createMemo(writer);
  queuedId = simulation.savedWrites.at(-1)?.id;

  await server.runWhileStopped(() => restoreDump(dump));
  await simulation.settleDevices();
}, 300_000);

afterAll(async () => {
  simulation?.devices.forEach((device) => device.stopApp());
  await server.stop();
});

describe('after a restore from pg_dump', () => {
  it('a device drops the records of others that the server lost', async () => {
    const deviceIds = await listDeviceIds(reader);

    expect(lostIds.filter((id) => deviceIds.includes(id))).toEqual([]);
  });

  it('a write that was queued reaches the other devices', async () => {
    expect(await listDeviceIds(reader)).toContain(queuedId);
  });

  it("a device offers its user's lost memo, message and ledger entry, and can send them again", async () => {
    const { database, sync } = await writer.getSession();
    const offers = await listMutations(database);
    expect(offers.map(({ operation, errorCode }) => [operation, errorCode])).toEqual([
      ['createMemo', 'CURSOR_RESET'],
      ['createLedgerEntry', 'CURSOR_RESET'],
      ['sendMessage', 'CURSOR_RESET'],
    ]);

    await sync.outbox.retryMutations(offers);
    await simulation.settleDevices();

    expect(await listServerIds(writer)).toEqual(expect.arrayContaining(lostIds));
    expect(await listDeviceIds(reader)).toEqual(expect.arrayContaining(lostIds.slice(0, 2)));
  });
});
