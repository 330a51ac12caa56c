import which from 'which';

/** Launch options for the installed Chromium: CHROMIUM_PATH, or the first one on PATH. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  const candidates = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-background-networking', '--disable-gpu'] };
}
