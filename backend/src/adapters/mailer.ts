export interface Mail {
  to: string;
  subject: string;
  /** Plain text. Mail has no HTML part, so users' text needs no escaping. */
  text: string;
}

export abstract class Mailer {
  abstract sendMail(mail: Mail): Promise<void>;
}
