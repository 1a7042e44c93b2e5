import 'reflect-metadata';

import { writeFile } from 'node:fs/promises';

import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { z } from 'zod';

import { AdaptersModule } from '../adapters/adapters.module.ts';
import { AppModule } from '../app.module.ts';
import { CHAT_COMMAND_SCHEMAS } from '../chat/chat.events.ts';
import type { ServerConfig } from '../config/server-config.ts';
import { errorBodySchema } from '../errors/api-error.ts';
import { authenticateSchema, socketEventSchema } from '../socket/socket.schemas.ts';

const socketCommandSchema = z
  .union(
    Object.entries({
      authenticate: authenticateSchema,
      ping: z.null(),
      ...CHAT_COMMAND_SCHEMAS,
    }).map(([event, data]) => z.object({ event: z.literal(event), data })),
  )
  .meta({ id: 'SocketCommand' });

/** Converts the named schemas inside `schema` into OpenAPI components. */
function createComponents(schema: z.ZodType, io: 'input' | 'output'): object {
  const { definitions } = z.toJSONSchema(z.array(schema), { target: 'openapi-3.0', io });
  return JSON.parse(
    JSON.stringify(definitions).replaceAll('#/definitions/', '#/components/schemas/'),
  ) as object;
}

// Preview mode instantiates no provider, so the configuration is never read.
const rootModule = AppModule.register(AdaptersModule.register({} as ServerConfig));
const app = await NestFactory.create(rootModule, new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});

const description = new DocumentBuilder()
  .setTitle('Kinyard')
  .setDescription(
    'Routes marked x-public need no sign-in. The WebSocket at /socket takes SocketCommand and sends SocketEvent.',
  )
  .setVersion('1.0.0')
  .addBearerAuth()
  .addGlobalResponse({
    status: 'default',
    description: 'A refusal or failure',
    standardSchema: errorBodySchema,
  })
  .build();
const document = SwaggerModule.createDocument(app, description, {
  operationIdFactory: (_controller, method) => method,
});
const schemas = {
  ...createComponents(socketCommandSchema, 'input'),
  ...createComponents(socketEventSchema, 'output'),
  ...document.components?.schemas,
};
await writeFile(
  'openapi.json',
  `${JSON.stringify({ ...document, components: { ...document.components, schemas } }, null, 2)}\n`,
);
