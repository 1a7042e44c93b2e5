import { z } from 'zod';

import { StartupError } from '../errors/startup-error.ts';

const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const installUrlSchema = z
  .url({ protocol: /^https$/, error: 'must be the https address where the app is installed from' })
  .optional();

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be a PostgreSQL address, such as postgres://user:password@localhost/kinyard',
    }),
    JWT_SECRET: z
      .string('must be set; generate one with `openssl rand -base64 48`')
      .refine(
        (secret) => secret.length >= 32 && new Set(secret).size >= 10,
        'must be at least 32 random characters; generate one with `openssl rand -base64 48`',
      ),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: 'must be the http(s) address that phones reach' })
      .transform((url) => url.replace(/\/+$/, '')),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: 'must be an SMTP address, such as smtps://user:password@mail.example.com',
    }),
    MAIL_FROM: z.string('must be the sender address of mail').includes('@', 'must contain @'),
    MEDIA_DIRECTORY: z.string('must be a writable directory for uploads'),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
    APPLE_CLIENT_IDS: listSchema,
    GOOGLE_CLIENT_IDS: listSchema,
    APPLE_TEAM_ID: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: listSchema,
    IOS_APP_URL: installUrlSchema,
    ANDROID_APP_URL: installUrlSchema,
    OPERATOR_EMAIL: z.email('must be an email address').optional(),
    TRUSTED_PROXY: listSchema.refine(
      (entries) => entries.every((entry) => proxyAddressSchema.safeParse(entry).success),
      'must list the IP addresses or CIDR ranges of the proxies, separated by commas',
    ),
    S3_BUCKET_URL: z
      .url({ protocol: /^https?$/, error: 'must be the http(s) address of a bucket' })
      .optional(),
    S3_ACCESS_KEY_ID: z.string().default(''),
    S3_SECRET_ACCESS_KEY: z.string().default(''),
    S3_REGION: z.string().default('us-east-1'),
  })
  .refine(
    (settings) =>
      !settings.S3_BUCKET_URL || (settings.S3_ACCESS_KEY_ID && settings.S3_SECRET_ACCESS_KEY),
    { path: ['S3_BUCKET_URL'], error: 'requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY' },
  );

export type Settings = z.infer<typeof environmentSchema>;

/** The validated environment. An empty variable counts as unset. */
export class ServerConfig {
  readonly settings: Settings;

  constructor(environment: NodeJS.ProcessEnv) {
    const variables = Object.entries(environment).filter(([, value]) => value);
    const result = environmentSchema.safeParse(Object.fromEntries(variables));
    if (!result.success) {
      const lines = result.error.issues.map(
        (issue) => `  ${issue.path.join('.')} ${issue.message}`,
      );
      throw new StartupError(['Invalid configuration:', ...lines].join('\n'));
    }
    this.settings = result.data;
  }
}
