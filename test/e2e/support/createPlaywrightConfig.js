import path from 'node:path';

import {defineConfig} from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium() {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `No executable found for ${commands.join(', ')}. Install Chromium, or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** Returns the configuration that the end-to-end tests and the screenshots share. */
export function createPlaywrightConfig(overrides = {}) {
  // Workers load this file again, and inherit the variable. It keeps concurrent runs apart.
  process.env.CUELINE_RUN_ID ??= String(process.pid);

  return defineConfig(
    {
      testMatch: '*.spec.js',
      globalSetup: path.join(__dirname, 'globalSetup.js'),
      outputDir: path.join(__dirname, '../../../test-results', process.env.CUELINE_RUN_ID),
      preserveOutput: 'failures-only',
      reporter: 'list',
      workers: 1,
      timeout: 60000,
      expect: {timeout: 10000},
      use: {
        actionTimeout: 10000,
        viewport: {width: 390, height: 844},
        colorScheme: 'dark',
        screenshot: 'only-on-failure',
        launchOptions: {
          executablePath: findChromium(),
          // Without a GPU, software compositing costs less than an emulated one. Denied prompts
          // keep the developer's camera, microphone and clipboard out of the tests.
          args: ['--disable-gpu', '--deny-permission-prompts'],
        },
      },
    },
    overrides,
  );
}
