import which from 'which';

const executablePath =
  process.env.CHROMIUM ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

/** Under CI the browser tests run whether it is there or not, and so fail without it. */
export const hasChromium = process.env.CI === 'true' || Boolean(executablePath);

export const chromiumOptions = { executablePath, args: ['--disable-quic'] };

export const PHONE = { viewport: { width: 390, height: 844 } };
