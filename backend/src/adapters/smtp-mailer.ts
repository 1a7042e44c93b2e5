import { Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';

import { ServerConfig } from '../config/server-config.ts';
import type { Mail, Mailer } from './mailer.ts';

const TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 60_000;

@Injectable()
export class SmtpMailer implements Mailer {
  private readonly transport;

  constructor({ settings }: ServerConfig) {
    this.transport = createTransport(
      {
        url: settings.SMTP_URL,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: IDLE_TIMEOUT_MS,
      },
      { from: settings.MAIL_FROM },
    );
  }

  async sendMail(mail: Mail): Promise<void> {
    await this.transport.sendMail(mail).catch(({ code, responseCode }) => {
      // The library's message can hold the recipient's address, and failed jobs are logged.
      throw Object.assign(
        new Error(`Sending mail failed with code ${code} and responseCode ${responseCode}`),
        { code },
      );
    });
  }
}
