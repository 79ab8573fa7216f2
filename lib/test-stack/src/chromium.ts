import which from 'which';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string | undefined {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
  return names.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
}

/** Playwright's launch options for a browser that talks to this machine only. */
export function chromiumOptions(): { executablePath: string; args: string[] } {
  const executablePath = findChromium();
  if (!executablePath)
    throw new Error('Chromium is not on the PATH. Install it or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
