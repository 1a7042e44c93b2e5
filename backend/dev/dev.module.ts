import { Module, type DynamicModule } from '@nestjs/common';

import { AdaptersModule } from '../src/adapters/adapters.module.ts';
import { Mailer } from '../src/adapters/mailer.ts';
import { AppModule } from '../src/app.module.ts';
import { AuthModule } from '../src/auth/auth.module.ts';
import type { ServerConfig } from '../src/config/server-config.ts';
import { MembersModule } from '../src/members/members.module.ts';
import { SpacesModule } from '../src/spaces/spaces.module.ts';
import { DemoSeeder } from './demo/demo-seeder.ts';
import { DevController } from './dev.controller.ts';
import { FakeBillingController } from './fake-billing.controller.ts';
import { GeneratedSpacesController } from './generator/generated-spaces.controller.ts';
import { SpaceGenerator } from './generator/space-generator.ts';
import { InvitationFixturesController } from './invitation-fixtures.controller.ts';
import { RecordingMailer } from './recording-mailer.ts';

/** The production app, with mail printed to the console and the routes under /dev. */
@Module({
  imports: [AuthModule, MembersModule, SpacesModule],
  controllers: [
    DevController,
    GeneratedSpacesController,
    FakeBillingController,
    InvitationFixturesController,
  ],
  providers: [DemoSeeder, SpaceGenerator],
})
export class DevModule {
  static register(config: ServerConfig): DynamicModule {
    const mailer = new RecordingMailer(({ to, subject }) =>
      console.log(`Mail to ${to}: ${subject}`),
    );
    const adaptersModule = AdaptersModule.register(config, [
      { provide: RecordingMailer, useValue: mailer },
      { provide: Mailer, useValue: mailer },
    ]);
    return { module: DevModule, imports: [AppModule.register(adaptersModule)] };
  }
}
