import { Module, type DynamicModule, type Provider } from '@nestjs/common';

import { ServerConfig } from '../config/server-config.ts';
import { StoredPushSender } from '../notifications/stored-push-sender.ts';
import { IdentityKeySets } from './identity-key-sets.ts';
import { Mailer } from './mailer.ts';
import { PushSender } from './push-sender.ts';
import { SmtpMailer } from './smtp-mailer.ts';

/** The configuration and the interfaces to the outside. */
@Module({})
export class AdaptersModule {
  /** Each of `replacements` takes the place of the production provider with the same token. */
  static register(config: ServerConfig, replacements: Provider[] = []): DynamicModule {
    const providers = [
      { provide: ServerConfig, useValue: config },
      { provide: Mailer, useClass: SmtpMailer },
      { provide: PushSender, useClass: StoredPushSender },
      IdentityKeySets,
      ...replacements,
    ];
    return { module: AdaptersModule, global: true, providers, exports: providers };
  }
}
