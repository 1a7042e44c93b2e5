import { Logger as NestLogger } from '@nestjs/common';
import { Logger } from 'graphile-worker';

const logger = new NestLogger('Jobs');

/** Passes on warnings and errors; the worker's line per completed job is dropped. */
export const jobLogger = new Logger(() => (level, message) => {
  if (level === 'error') logger.error(message);
  if (level === 'warning') logger.warn(message);
});
