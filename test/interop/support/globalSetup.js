import {buildHost, CORE_NAMES} from '../../../dev/engine/startHost';
import {generateClips} from './clips';

/** Builds what is stale before the workers start. Jest requires a default export. */
export default async function buildTestInputs() {
  await Promise.all([generateClips(), ...CORE_NAMES.map(buildHost)]);
}
