import type { Mail, Mailer } from '../src/adapters/mailer.ts';

/** Keeps mail in memory in place of sending it. */
export class RecordingMailer implements Mailer {
  readonly sentMails: Mail[] = [];

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  async sendMail(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
    this.onMail?.(mail);
  }

  listMailsTo(address: string): Mail[] {
    return this.sentMails.filter((mail) => mail.to === address);
  }
}
