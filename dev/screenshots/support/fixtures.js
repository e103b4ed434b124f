import {test as e2eTest} from '../../../test/e2e/support/fixtures';
import {writeOverviewSheets} from './captureState';

export {expect, simulateDevice} from '../../../test/e2e/support/fixtures';
export {captureState} from './captureState';

export const test = e2eTest.extend({
  overviewSheets: [
    async ({browser}, provide) => {
      await provide();
      await writeOverviewSheets(browser);
    },
    {scope: 'worker', auto: true},
  ],
});
