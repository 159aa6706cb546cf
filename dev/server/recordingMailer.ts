import type {MailMessage} from '@plumtill/server/src/mailer';

export type RecordingMailer = ReturnType<typeof createRecordingMailer>;

export function extractLink(message: MailMessage): URL {
  const link = /https?:\/\/\S+/.exec(message.text);
  if (!link) {
    throw new Error(`message to ${message.to} contains no link`);
  }
  return new URL(link[0]);
}

/** A mailer that keeps its messages in memory. */
export function createRecordingMailer() {
  const messagesByRecipient = new Map<string, MailMessage>();
  return {
    sendMail(message: MailMessage): Promise<void> {
      messagesByRecipient.set(message.to, message);
      return Promise.resolve();
    },
    getLatestLink(recipient: string): URL {
      const message = messagesByRecipient.get(recipient);
      if (!message) {
        throw new Error(`no message was sent to recipient ${recipient}`);
      }
      return extractLink(message);
    },
  };
}
