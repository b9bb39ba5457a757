import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser, type BrowserContext } from '@playwright/test';
import { OperatorError } from '@ptarmigan/server/operatorError';
import which from 'which';

import { APP_ORIGIN } from './origins';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

// This list replaces Playwright's. The omnibox pages cost most of a second for each new context,
// and the other features use the network or get in the way of automation.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new OperatorError('Chromium was not found. Install it, or set CHROMIUM_PATH.');
}

/** With these arguments, Chromium reaches only loopback, and finds each origin on its port. */
function buildChromiumArguments(portsByOrigin: Record<string, number>): string[] {
  const resolverRules = [
    ...Object.entries(portsByOrigin).map(
      ([origin, port]) => `MAP ${new URL(origin).host} 127.0.0.1:${port}`,
    ),
    'MAP * ~NOTFOUND',
    'EXCLUDE 127.0.0.1',
    'EXCLUDE localhost',
  ];
  return [
    `--host-resolver-rules=${resolverRules.join(', ')}`,
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    '--disable-quic',
  ];
}

export function launchChromium(portsByOrigin: Record<string, number>): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: buildChromiumArguments(portsByOrigin),
  });
}

/** Serves APP_ORIGIN from `buildDirectory`, so the app starts offline as an installed one does. */
export async function installWebBuild(
  context: BrowserContext,
  buildDirectory: string,
): Promise<void> {
  // Chromium takes a page served this way for a public one, which must ask to reach localhost.
  await context.grantPermissions(['local-network-access']);
  await context.route(`${APP_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const filePath = path.join(buildDirectory, decodeURIComponent(pathname));
    const isAsset = path.extname(filePath) !== '' && existsSync(filePath);
    return route.fulfill({ path: isAsset ? filePath : path.join(buildDirectory, 'index.html') });
  });
}
