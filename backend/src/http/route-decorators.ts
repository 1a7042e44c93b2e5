import {
  applyDecorators,
  Controller,
  HttpCode,
  Param,
  SerializeOptions,
  SetMetadata,
} from '@nestjs/common';
import {
  ApiExtension,
  ApiHeader,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiParam,
} from '@nestjs/swagger';
import type { z } from 'zod';

import { idSchema } from '../domain/fields.ts';
import { writeResultSchema } from '../sync/write-schemas.ts';

export const IS_PUBLIC = 'isPublic';

/** The OpenAPI schema of a file, as a form's part or as a response. */
export const BINARY_SCHEMA = { type: 'string', format: 'binary' };

/** Exempts a route from sign-in. */
export function Public() {
  return applyDecorators(SetMetadata(IS_PUBLIC, true), ApiExtension('x-public', true));
}

/** A controller under `/spaces/:spaceId`. `AuthGuard` admits only that space's active members. */
export function SpaceController(path = '') {
  return applyDecorators(
    Controller(`spaces/:spaceId/${path}`),
    ApiParam({ name: 'spaceId', type: String, format: 'uuid' }),
  );
}

/** Documents the 200 response, and strips whatever `schema` does not name. */
export function Returns(schema: z.ZodType) {
  return applyDecorators(
    HttpCode(200),
    ApiOkResponse({ standardSchema: schema }),
    SerializeOptions({ schema }),
  );
}

export function ReturnsNoContent() {
  return applyDecorators(HttpCode(204), ApiNoContentResponse());
}

/** A route that returns `SpaceWriter.applyWrite`, which the app's outbox can therefore queue. */
export function WriteRoute() {
  return applyDecorators(
    Returns(writeResultSchema),
    ApiHeader({ name: 'Idempotency-Key', required: false }),
  );
}

/** Injects a path parameter that must be a UUID. */
export function IdParam(name: string) {
  return Param(name, { schema: idSchema });
}
