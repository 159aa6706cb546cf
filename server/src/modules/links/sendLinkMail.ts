import type {FastifyBaseLogger} from 'fastify';

import type {Config} from '../../config';
import type {Mailer} from '../../mailer';
import {buildLinkPath, LINK_KINDS, type LinkKind} from './linkKinds';

export interface MailServices {
  mailer: Mailer;
  config: Pick<Config, 'publicUrl'>;
  log: FastifyBaseLogger;
}

/** Never rejects: resolves with whether the mail server accepted the message. */
export async function sendLinkMail(
  {mailer, config, log}: MailServices,
  kind: LinkKind,
  token: string,
  {email, businessName}: {email: string; businessName: string},
): Promise<boolean> {
  const {formatTitle, formatIntroduction, validityNotice} = LINK_KINDS[kind];
  const paragraphs = [
    formatIntroduction(businessName),
    'Open this link on your phone:',
    `${config.publicUrl}/${buildLinkPath(kind, token)}`,
    validityNotice,
  ];
  try {
    await mailer.sendMail({
      to: email,
      subject: formatTitle(businessName),
      text: paragraphs.join('\n\n'),
    });
    return true;
  } catch (error) {
    // A spam filter's rejection can quote the link.
    log.warn({reason: String(error).replaceAll(token, '[token]')}, `sending ${kind} mail failed`);
    return false;
  }
}
