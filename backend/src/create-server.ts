import 'reflect-metadata';

import {
  StandardSchemaSerializerInterceptor,
  type DynamicModule,
  type LogLevel,
} from '@nestjs/common';
import { NestFactory, Reflector } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { WsAdapter } from '@nestjs/platform-ws';
import type { FastifyReply } from 'fastify';

import type { ServerConfig } from './config/server-config.ts';
import { HttpErrorFilter, sendError } from './errors/http-error.filter.ts';
import { validationPipe } from './http/validation-pipe.ts';
import { JobRunner } from './jobs/job-runner.ts';

const MAX_JSON_BYTES = 256_000;
const LOG_LEVELS: LogLevel[] = ['fatal', 'error', 'warn'];

export async function createServer(
  rootModule: DynamicModule,
  { settings }: ServerConfig,
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BYTES,
    // The router refuses a malformed or overlong path before any filter runs.
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(reply, error),
    multipart: true,
    trustProxy: settings.TRUSTED_PROXY,
  });
  const app = await NestFactory.create<NestFastifyApplication>(rootModule, adapter, {
    logger: LOG_LEVELS,
    abortOnError: false,
  });
  app.useWebSocketAdapter(new WsAdapter(app, { maxPayload: MAX_JSON_BYTES }));
  app.useGlobalPipes(validationPipe);
  app.useGlobalInterceptors(new StandardSchemaSerializerInterceptor(app.get(Reflector)));
  app.useGlobalFilters(new HttpErrorFilter());
  return app;
}

/** Serves requests and runs jobs until the process is signalled. */
export async function startServer(
  app: NestFastifyApplication,
  { settings }: ServerConfig,
): Promise<void> {
  app.enableShutdownHooks();
  await app.listen(settings.PORT, settings.HOST);
  await app.get(JobRunner).startWorkers();
  console.log(`Kinyard server listening on ${await app.getUrl()}`);
}
