import { beforeAll, beforeEach, vi } from 'vitest';

import { SessionsService } from '../../../src/auth/sessions.service.ts';
import { Database } from '../../../src/db/database.ts';
import { ReceiptsService } from '../../../src/receipts/receipts.service.ts';
import { readAccount } from '../invitation-requests.ts';
import { createJpeg } from '../media-files.ts';
import { encodeForm } from '../media-uploads.ts';
import type { TestServer } from '../test-server.ts';
import { DatabaseSnapshot } from './database-snapshot.ts';
import { populateSpace } from './populate-space.ts';
import { FIXTURE_TIME } from './request-bodies.ts';

export type OperationFixture = Awaited<ReturnType<typeof createFixture>>;
export type ActorName = keyof OperationFixture['actors'];

async function createFixture(server: TestServer) {
  const family = {
    creator: await server.createUser(),
    admin: await server.createUser(),
    author: await server.createUser(),
    bystander: await server.createUser(),
    removed: await server.createUser(),
  };
  const space = await populateSpace(server, family);
  const soleMemberSpace = await server.createSpace();
  const endedSignIn = await server.signInDevice(family.creator.row);
  await endedSignIn.sendRequest('DELETE', '/auth/session');

  const photo = await createJpeg();
  const { payload, headers } = await encodeForm({ file: photo });
  await family.author.sendRequest('POST', '/profile-photos', payload, headers);
  const signUpEmail = 'new@example.com';
  await server.app.inject({
    method: 'POST',
    url: '/auth/email-codes',
    body: { email: signUpEmail },
  });

  return {
    ...space,
    /** The same family has the same roles here, so only the scope of a query keeps the two apart. */
    otherSpace: await populateSpace(server, family),
    actors: {
      ...family,
      invitee: space.invitee,
      outsider: (await server.createSpace()).creator,
      soleMember: soleMemberSpace.creator,
      endedSignIn,
    },
    soleMemberSpaceId: soleMemberSpace.spaceId,
    photo,
    profilePhotoId: String((await readAccount(family.author)).user.photoId),
    cursor: String(
      (await family.author.sendRequest('GET', `/spaces/${space.spaceId}/snapshot`)).json().cursor,
    ),
    signUp: { email: signUpEmail, code: /\d{6}/.exec(server.mailer.sentMails[0]?.text ?? '')?.[0] },
    tokens: await server.app.get(SessionsService).startSession(server.db, family.author.id),
    snapshot: await DatabaseSnapshot.createSnapshot(server.app.get(Database).pool),
  };
}

/** Builds the fixture once for the calling test file, and starts each test from its rows. */
export function setUpOperationFixture(server: TestServer): () => OperationFixture {
  let fixture: OperationFixture;
  beforeAll(async () => {
    vi.setSystemTime(FIXTURE_TIME);
    // Recognition takes seconds, and receipts.test.ts covers it.
    vi.spyOn(server.app.get(ReceiptsService), 'readAmount').mockResolvedValue(null);
    fixture = await createFixture(server);
  });
  beforeEach(async () => {
    vi.setSystemTime(FIXTURE_TIME);
    await fixture.snapshot.restoreRows();
  });
  return () => fixture;
}
