import {createTransport} from 'nodemailer';

import type {Config} from './config';

// Shorter than the app's request timeout, so the app learns that a message was not sent.
const SMTP_TIMEOUT_MS = 8000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  /** Rejects when the message was not accepted for delivery. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(config: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({from: config.mailFrom, ...message});
    },
  };
}
