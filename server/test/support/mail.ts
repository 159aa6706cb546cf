export function extractLinkToken(message: {text: string} | undefined) {
  const token = message?.text.match(/\?token=([\w-]+)/)?.[1];
  if (!token) {
    throw new Error('message contains no link with a token');
  }
  return token;
}
