import { EventEmitter } from 'node:events';

import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import pg from 'pg';

import { ServerConfig } from '../config/server-config.ts';
import { EVENT_CHANNEL, type ServerEvent } from './server-events.ts';

const RECONNECT_DELAY_MS = 1000;

/** Receives every server's events. `reconnected` means that some may have been missed. */
@Injectable()
export class EventListener
  extends EventEmitter<{ event: [ServerEvent]; reconnected: [] }>
  implements OnModuleInit, OnModuleDestroy
{
  private readonly logger = new Logger(EventListener.name);
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(private readonly config: ServerConfig) {
    super();
  }

  async onModuleInit(): Promise<void> {
    await this.connectClient();
  }

  async onModuleDestroy(): Promise<void> {
    clearTimeout(this.reconnectTimer);
    await this.client?.removeAllListeners('end').end();
  }

  private async connectClient(): Promise<void> {
    const connectionString = this.config.settings.DATABASE_URL;
    const client = new pg.Client({ connectionString, keepAlive: true });
    this.client = client;
    client.on('error', (error) => this.logger.warn(`LISTEN connection lost: ${error.message}`));
    client.on('end', () => this.scheduleReconnect());
    client.on('notification', ({ payload }) => {
      if (payload) this.emit('event', JSON.parse(payload) as ServerEvent);
    });
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
  }

  private scheduleReconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => {
      this.connectClient().then(
        () => this.emit('reconnected'),
        () => this.scheduleReconnect(),
      );
    }, RECONNECT_DELAY_MS);
  }
}
