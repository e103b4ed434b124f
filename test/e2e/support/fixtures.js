import {test as baseTest, expect} from '@playwright/test';

import {startFakeSrt} from '../../../dev/fakeSrt/startFakeSrt';
import {SAMPLE_PASSPHRASE, buildSampleProfiles} from '../../../dev/testLogin';
import {buildVideoConfig} from '../../fakes/builders';
import {collectPageErrors} from './collectPageErrors';
import {createBackend} from './createBackend';
import {openApp} from './openApp';

/** Small enough that several phones encode in real time on two cores. */
const TEST_VIDEO = buildVideoConfig({resolution: '480p', bitrateKbps: 1500});

let phoneCount = 0;

export {expect};

/** Calls `window.cuelinePreview[controlName](value)` in `page`, and resolves to its result. */
export function simulateDevice(page, controlName, value) {
  return page.evaluate(call => window.cuelinePreview[call.controlName](call.value), {
    controlName,
    value,
  });
}

export const test = baseTest.extend({
  previewUrl: [process.env.CUELINE_PREVIEW_URL, {scope: 'worker'}],

  backend: [
    async ({previewUrl}, provide) => {
      const backend = await createBackend(previewUrl);
      await provide(backend);
      await backend.close();
    },
    {scope: 'worker'},
  ],

  /** Tests share the server, so one that an earlier test stopped is started again. */
  server: async ({backend}, provide) => {
    await backend.start();
    await provide(backend);
  },

  fakeSrtOptions: [{}, {option: true}],

  fakeSrt: async ({fakeSrtOptions}, provide) => {
    const fakeSrt = await startFakeSrt({passphrase: SAMPLE_PASSPHRASE, ...fakeSrtOptions});
    await provide(fakeSrt);
    await fakeSrt.close();
  },

  sampleProfiles: async ({fakeSrt}, provide) => {
    await provide(buildSampleProfiles(fakeSrt, TEST_VIDEO));
  },

  /** The test fails unless this list is empty at its end. */
  pageErrors: async ({}, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors, 'console errors').toEqual([]);
  },

  /** Opens the app in a new browser context. Resolves to its page, with `page.account`. */
  openPhone: async ({browser, server, previewUrl, pageErrors}, provide) => {
    const contexts = [];
    await provide(async ({isSignedIn = true, ...options} = {}) => {
      phoneCount += 1;
      const email = isSignedIn ? `dana${phoneCount}@example.com` : null;
      const ipAddress = `10.0.${phoneCount >> 8}.${phoneCount & 0xff}`;
      const context = await browser.newContext({extraHTTPHeaders: {'X-Forwarded-For': ipAddress}});
      contexts.push(context);
      const page = await context.newPage();
      collectPageErrors(page, server.url, pageErrors);
      page.account = await openApp(page, {server, previewUrl, email, ...options});
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
