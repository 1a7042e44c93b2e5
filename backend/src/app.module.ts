import { Module, type DynamicModule } from '@nestjs/common';

import { AccountsModule } from './accounts/accounts.module.ts';
import { AlbumModule } from './album/album.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { ChatModule } from './chat/chat.module.ts';
import { CoreModule } from './core.module.ts';
import { LedgerModule } from './ledger/ledger.module.ts';
import { MediaModule } from './media/media.module.ts';
import { MembersModule } from './members/members.module.ts';
import { MemosModule } from './memos/memos.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { SettingsModule } from './settings/settings.module.ts';
import { SocketModule } from './socket/socket.module.ts';
import { SpacesModule } from './spaces/spaces.module.ts';
import { SyncModule } from './sync/sync.module.ts';
import { TreeModule } from './tree/tree.module.ts';

@Module({
  imports: [
    CoreModule,
    AccountsModule,
    AlbumModule,
    AuthModule,
    ChatModule,
    LedgerModule,
    MediaModule,
    MembersModule,
    MemosModule,
    NotificationsModule,
    SettingsModule,
    SocketModule,
    SpacesModule,
    SyncModule,
    TreeModule,
  ],
})
export class AppModule {
  static register(adaptersModule: DynamicModule): DynamicModule {
    return { module: AppModule, imports: [adaptersModule] };
  }
}
