import which from 'which';

export function getChromiumLaunchOptions() {
  return {executablePath: process.env.CHROMIUM_PATH || which.sync('chromium')};
}
