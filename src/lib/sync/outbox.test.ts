import { closeUserSession } from '@src/auth/userSession';
import { createPerson, LEO, SPACE_ID } from '@test/fakes/fakeFamily';
import { Refusal } from '@test/fakes/fakeServer';
import { openTestDevice } from '@test/support/openTestDevice';
import { waitUntil } from '@test/support/waitUntil';

const JUN = createPerson({ id: 'jun-id', name: 'Jun' });

function addPerson(person = JUN, options = {}) {
  return {
    operation: 'addRelative',
    body: person,
    label: person.name,
    effects: [{ action: 'put', type: 'person', record: person }],
    ...options,
  };
}

function renamePerson(id, name) {
  return {
    operation: 'editPerson',
    path: { personId: id },
    body: { name },
    label: name,
    effects: [{ action: 'patch', type: 'person', id, fields: { name } }],
  };
}

async function openDevice(...args) {
  const device = await openTestDevice(...args);
  const { server, sync } = device;
  server.handleOperation('addRelative', ({ body }) =>
    server.publishRecord(SPACE_ID, 'person', body),
  );
  server.handleOperation('editPerson', ({ path, body }) =>
    server.publishRecord(SPACE_ID, 'person', createPerson({ id: path.personId, ...body })),
  );
  return {
    ...device,
    enqueueMutations: (...mutations) => sync.outbox.enqueueMutations(SPACE_ID, mutations),
    findPerson: (id) => device.reader.findRecord('person', id),
  };
}

describe('offline', () => {
  it('shows a queued write at once', async () => {
    const device = await openDevice();
    device.adapters.network.setOnline(false);

    await device.enqueueMutations(addPerson());

    expect(await device.findPerson(JUN.id)).toMatchObject({ name: 'Jun', syncState: 'pending' });
  });

  it('sends a write that was queued before a restart', async () => {
    const device = await openDevice();
    device.adapters.network.setOnline(false);
    await device.enqueueMutations(addPerson());
    await closeUserSession(device.session);
    device.adapters.network.setOnline(true);

    const restartedDevice = await openDevice(device.server, device.adapters);
    await restartedDevice.sync.syncNow();

    expect(await restartedDevice.findPerson(JUN.id)).toMatchObject({ syncState: 'confirmed' });
    expect(await restartedDevice.listQueue()).toEqual([]);
  });

  it("shows a queued edit over another device's change to the record", async () => {
    const device = await openDevice();
    device.server.refuseOperation('editPerson', 'UNAVAILABLE', 503);
    await device.enqueueMutations(renamePerson(LEO.personId, 'Leon'));

    device.server.publishRecord(
      SPACE_ID,
      'person',
      createPerson({ id: LEO.personId, name: 'Leo', birthMonth: 3 }),
    );
    await device.sync.pullSpace(SPACE_ID);

    expect(await device.findPerson(LEO.personId)).toMatchObject({ name: 'Leon', birthMonth: 3 });
  });
});

describe('refusal', () => {
  it('fails the write and its dependents, and sends the rest', async () => {
    const device = await openDevice();
    device.server.refuseOperation('addRelative', 'TREE_FULL');

    await device.enqueueMutations(
      addPerson(),
      renamePerson(JUN.id, 'Junjie'),
      renamePerson(LEO.personId, 'Leon'),
    );
    await device.sync.syncNow();

    expect(await device.findPerson(JUN.id)).toMatchObject({ name: 'Junjie', syncState: 'failed' });
    expect(device.server.listRequests('editPerson').map(({ body }) => body.name)).toEqual(['Leon']);
  });

  it('keeps the text of an edit to a deleted record', async () => {
    const device = await openDevice();
    device.server.deleteRecord(SPACE_ID, 'person', LEO.personId);
    device.server.refuseOperation('editPerson', 'RECORD_DELETED');

    await device.enqueueMutations(renamePerson(LEO.personId, 'Leon'));
    await device.sync.syncNow();

    expect(await device.findPerson(LEO.personId)).toMatchObject({
      name: 'Leon',
      syncState: 'failed',
    });
  });

  it("returns to the server's record on Discard", async () => {
    const device = await openDevice();
    device.server.refuseOperation('editPerson', 'NOT_FOUND', 404);
    await device.enqueueMutations(renamePerson(LEO.personId, 'Leon'));
    await device.sync.syncNow();

    await device.sync.outbox.discardMutations(await device.listQueue());

    expect(await device.findPerson(LEO.personId)).toMatchObject({
      name: 'Leo',
      syncState: 'confirmed',
    });
  });

  it('keeps no row for a discarded record that the server never had', async () => {
    const device = await openDevice();
    device.adapters.network.setOnline(false);
    await device.enqueueMutations(addPerson());

    await device.sync.outbox.discardMutations(await device.listQueue());

    expect(
      await device.session.database.runStatement('select id from record where id = ?', [JUN.id]),
    ).toEqual([]);
  });

  it.each([
    ['INTERNAL', 500, 'failed'],
    ['UNAVAILABLE', 503, 'pending'],
    ['RATE_LIMITED', 429, 'pending'],
  ])('leaves a write that keeps getting %s %i as %s', async (code, status, expectedState) => {
    const device = await openDevice();
    device.server.refuseOperation('addRelative', code, status);
    await device.enqueueMutations(addPerson());

    for (let attempt = 0; attempt < 6; attempt += 1) await device.sync.syncNow();

    expect(await device.listQueue()).toMatchObject([{ state: expectedState }]);
  });

  it("does not take a captive portal's page for an acknowledgement", async () => {
    const device = await openDevice();
    device.server.handleOperation('addRelative', () => '<html>Sign in to Wi-Fi</html>');

    await device.enqueueMutations(addPerson());
    await device.sync.syncNow();

    expect(await device.listQueue()).toMatchObject([{ state: 'pending' }]);
  });
});

describe('attachments', () => {
  async function openDeviceWithFile() {
    const device = await openDevice();
    await device.adapters.files.saveAttachment('photo-id', 'original', 'file:///photo.jpg');
    return device;
  }

  it('holds back only the writes that depend on an upload', async () => {
    const device = await openDeviceWithFile();
    device.adapters.files.handleUpload = () => new Promise(() => {});

    await device.enqueueMutations(
      addPerson(JUN, { attachmentIds: ['photo-id'] }),
      renamePerson(JUN.id, 'Junjie'),
      renamePerson(LEO.personId, 'Leon'),
    );

    await waitUntil(device.session, async () => (await device.listQueue()).length === 2);
    expect(device.server.listRequests('editPerson').map(({ body }) => body.name)).toEqual(['Leon']);
  });

  it('deletes the local file once its record is confirmed', async () => {
    const device = await openDeviceWithFile();
    const fileDeletion = new Promise(
      (resolve) => (device.adapters.files.deleteAttachment = async (mediaId) => resolve(mediaId)),
    );

    await device.enqueueMutations(addPerson(JUN, { attachmentIds: ['photo-id'] }));

    expect(await fileDeletion).toBe('photo-id');
    expect(await device.findPerson(JUN.id)).toMatchObject({ syncState: 'confirmed' });
  });

  it('uploads again when the server has freed the upload', async () => {
    const device = await openDeviceWithFile();
    device.server.handleOperation('addRelative', ({ body }) => {
      if (device.adapters.files.uploadedMediaIds.length < 2) throw new Refusal('MEDIA_MISSING');
      return device.server.publishRecord(SPACE_ID, 'person', body);
    });

    await device.enqueueMutations(addPerson(JUN, { attachmentIds: ['photo-id'] }));

    await waitUntil(device.session, async () => (await device.listQueue()).length === 0);
    expect(device.adapters.files.uploadedMediaIds).toEqual(['photo-id', 'photo-id']);
  });

  it('keeps the file of a write that is refused for storage', async () => {
    const device = await openDeviceWithFile();
    device.adapters.files.handleUpload = async () => ({
      status: 409,
      body: '{"code":"STORAGE_FULL"}',
    });

    await device.enqueueMutations(addPerson(JUN, { attachmentIds: ['photo-id'] }));
    await device.sync.syncNow();

    expect(await device.listQueue()).toMatchObject([
      { state: 'failed', errorCode: 'STORAGE_FULL' },
    ]);
    expect(device.adapters.files.attachments.has('photo-id')).toBe(true);
  });
});
