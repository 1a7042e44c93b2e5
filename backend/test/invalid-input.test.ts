import fc from 'fast-check';
import { expect, it } from 'vitest';

import { ERROR_STATUSES } from '../src/errors/error-codes.ts';
import { createReplacement, getPropertyParameters } from './support/invalid-values.ts';
import { OPERATIONS } from './support/operations/api-description.ts';
import { listCases } from './support/operations/list-cases.ts';
import { setUpOperationFixture } from './support/operations/operation-fixture.ts';
import {
  getField,
  listFieldPaths,
  replaceField,
  sendOperation,
} from './support/operations/operation-request.ts';
import { setUpTestServer } from './support/test-server.ts';
import { TestSocket } from './support/test-socket.ts';

const RUNS_PER_FIELD = 1;
const NAMED_OUTCOMES = [
  'OK',
  ...Object.keys(ERROR_STATUSES).filter((code) => ERROR_STATUSES[code] < 500),
];

const server = setUpTestServer();
const getFixture = setUpOperationFixture(server);

it.for(OPERATIONS)(
  '$name applies a request with one corrupt field, or refuses it by name and writes nothing',
  async (operation) => {
    const fixture = getFixture();
    const fields = listCases(fixture, operation).flatMap(({ request, user }) =>
      listFieldPaths(request)
        .filter(
          (fieldPath) =>
            fieldPath.length > 1 || (fieldPath[0] === 'body' && request.body !== undefined),
        )
        .map((fieldPath) => ({ request, user, fieldPath })),
    );

    for (const [index, { request, user, fieldPath }] of fields.entries()) {
      const parameters = getPropertyParameters(RUNS_PER_FIELD);
      const property = fc.asyncProperty(
        createReplacement(getField(request, fieldPath)),
        async (value) => {
          const outcome = await sendOperation(
            server,
            operation,
            replaceField(request, fieldPath, value),
            user,
          );

          const label = `${fieldPath.join('.')} answered ${outcome.status} ${outcome.message?.slice(0, 200)}`;
          expect(NAMED_OUTCOMES, label).toContain(outcome.code);
          if (outcome.code === 'OK') await fixture.snapshot.restoreRows();
          else expect(await fixture.snapshot.listChangedTables(), label).toEqual([]);
        },
      );
      // With one seed, every field would receive the same values.
      const seed = parameters.seed + OPERATIONS.indexOf(operation) * 1000 + index;
      await fc.assert(property, { ...parameters, seed, unbiased: true });
    }
  },
);

it.each(['', '{', 'null', '[]', '{"event":{}}', '{"event":"constructor"}', '\0'])(
  'keeps serving a socket after the frame %j',
  async (frame) => {
    const socket = await TestSocket.openSocket(await server.app.getUrl());

    socket.sendFrame(frame);
    socket.sendCommand('ping', null);

    expect(await socket.waitForEvent(({ event }) => event === 'pong')).toEqual({ event: 'pong' });
  },
);
