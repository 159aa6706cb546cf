import {linkTokenSchema} from '@plumtill/domain';
import {z} from 'zod';

/** Takes a bare token, or any text that contains the link, even one wrapped by a mail filter. */
export const pastedLinkSchema = z
  .string()
  .transform(text => /token(?:=|%3D)([\w-]+)/i.exec(text)?.[1] ?? text)
  .pipe(linkTokenSchema);
