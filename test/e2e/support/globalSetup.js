import {startPreview} from '../../../dev/preview/server/startPreview';

/** Builds the preview once for all workers. Playwright calls the returned function at the end. */
export default async function setUpPreview() {
  const preview = await startPreview();
  await preview.buildBundle();
  process.env.CUELINE_PREVIEW_URL = preview.url;
  return preview.close;
}
