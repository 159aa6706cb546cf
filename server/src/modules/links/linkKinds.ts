import type {linkTokenKind} from './tables';

export type LinkKind = (typeof linkTokenKind.enumValues)[number];

/** The mail and the page behind its link share this wording. */
interface LinkDefinition {
  /** The path of both the page on PUBLIC_URL and the app's deep link. */
  path: string;
  lifetimeHours: number;
  formatTitle: (businessName: string) => string;
  formatIntroduction: (businessName: string) => string;
  validityNotice: string;
  renewalAdvice: string;
}

export const LINK_KINDS: Record<LinkKind, LinkDefinition> = {
  invite: {
    path: 'invite',
    lifetimeHours: 7 * 24,
    formatTitle: businessName => `Join ${businessName} on Plumtill`,
    formatIntroduction: businessName =>
      `${businessName} has invited you to its team. Choose a password in the app to get started.`,
    validityNotice: 'The link works once, within 7 days.',
    renewalAdvice: 'Sign in, or ask the person who invited you for a new invite.',
  },
  password_reset: {
    path: 'reset-password',
    lifetimeHours: 1,
    formatTitle: () => 'Reset your Plumtill password',
    formatIntroduction: businessName =>
      `Choose a new password for your account at ${businessName}.`,
    validityNotice:
      "The link works once, within an hour. If you didn't ask for it, your password stays as it is.",
    renewalAdvice: 'Ask for a new one from the sign-in screen.',
  },
};

export function buildLinkPath(kind: LinkKind, token: string): string {
  return `${LINK_KINDS[kind].path}?token=${token}`;
}
