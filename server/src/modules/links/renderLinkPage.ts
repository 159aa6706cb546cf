import escapeHtml from 'escape-html';

import {buildLinkPath, LINK_KINDS, type LinkKind} from './linkKinds';

const APP_SCHEME = 'plumtill';

const STYLE_SHEET = `
  :root { color-scheme: light dark; --page: #f5f6fb; --card: #fff; --text: #363636;
    --secondary: #5f6473; --primary: #340e5c; --tint: #f0e6ff; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #131019; --card: #1f1a29; --text: #f1eef6; --secondary: #b0a9be;
      --primary: #c9abff; --tint: #33224f; }
  }
  body { margin: 0; background: var(--page); color: var(--text);
    font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
  header { padding: 15px; background: #340e5c; color: #fff; font-size: 1.25rem; font-weight: 700;
    text-align: center; }
  main { box-sizing: border-box; width: min(100% - 32px, 440px); margin: 24px auto; padding: 24px;
    border-radius: 16px; background: var(--card); box-shadow: 0 2px 10px #340e5c14; }
  h1 { margin: 0; font-size: 1.5rem; line-height: 1.25; }
  a { display: block; margin: 24px 0; padding: 14px; border-radius: 12px;
    background: var(--primary); color: var(--card); font-weight: 700; text-align: center;
    text-decoration: none; }
  small { color: var(--secondary); font-size: 0.875rem; }
  code { display: block; margin-top: 8px; padding: 12px; border-radius: 12px;
    background: var(--tint); -webkit-user-select: all; user-select: all; }`;

function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)}</title>
<style>${STYLE_SHEET}</style>
<header>Plumtill</header>
<main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
</html>`;
}

export function renderLinkPage(
  kind: LinkKind,
  {token, businessName, publicUrl}: {token: string; businessName: string; publicUrl: string},
): string {
  const {formatTitle, formatIntroduction} = LINK_KINDS[kind];
  const path = escapeHtml(buildLinkPath(kind, token));
  return renderPage(
    formatTitle(businessName),
    `<p>${escapeHtml(formatIntroduction(businessName))}</p>
    <a href="${APP_SCHEME}://${path}">Open Plumtill</a>
    <small>If the app doesn't open, install it and paste this link there:</small>
    <code>${escapeHtml(publicUrl)}/${path}</code>`,
  );
}

export function renderExpiredLinkPage(kind: LinkKind): string {
  return renderPage(
    'This link no longer works',
    `<p>It has expired or was already used. ${LINK_KINDS[kind].renewalAdvice}</p>`,
  );
}
