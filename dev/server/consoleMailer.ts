import type {Mailer} from '@plumtill/server/src/mailer';

import {extractLink} from './recordingMailer';

export const consoleMailer: Mailer = {
  sendMail(message) {
    console.log(`Mail to ${message.to}: ${message.subject}\n  ${extractLink(message).href}`);
    return Promise.resolve();
  },
};
