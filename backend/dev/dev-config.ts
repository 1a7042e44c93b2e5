import { userInfo } from 'node:os';

import { ServerConfig } from '../src/config/server-config.ts';

/** Development values for whatever `environment` leaves unset. */
export function createDevConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return new ServerConfig({
    DATABASE_URL: `postgres://${userInfo().username}@localhost:5432/kinyard_dev`,
    JWT_SECRET: 'development-only-secret-never-use-in-production',
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 3000}`,
    SMTP_URL: 'smtp://localhost:1025',
    MAIL_FROM: 'Kinyard <hello@kinyard.example>',
    OPERATOR_EMAIL: 'operator@kinyard.example',
    MEDIA_DIRECTORY: 'data/media',
    ...environment,
  });
}
