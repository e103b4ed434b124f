import {createPlaywrightConfig} from '../../test/e2e/support/createPlaywrightConfig';

export default createPlaywrightConfig({
  timeout: 240000,
  use: {actionTimeout: 20000, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE) || 1},
});
