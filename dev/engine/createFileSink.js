import fs from 'node:fs';
import {createUnitWriter} from './accessUnits';

/** Separates two timelines by more than the offset between the tracks of either. */
const SPLICE_GAP_US = 900_000;

/**
 * Returns a receiver's sink that muxes the access units into `filePath` with the core's muxer.
 * Timestamps keep rising across connections. The file is created with the first access unit, so a
 * run that receives nothing leaves an existing one intact.
 */
export function createFileSink(host, filePath) {
  let fileDescriptor = null;
  let hasMuxer = false;
  let offsetUs = null;
  let latestUs = 0;

  const handle = host.createHandle({
    output(fields, message) {
      fileDescriptor ??= fs.openSync(filePath, 'w');
      fs.appendFileSync(fileDescriptor, message);
    },
  });
  const writer = createUnitWriter(handle);

  function moveToFileTimeline({ptsUs, dtsUs = ptsUs, ...unit}) {
    offsetUs ??= latestUs + SPLICE_GAP_US - dtsUs;
    latestUs = Math.max(latestUs, ptsUs + offsetUs);
    return {...unit, ptsUs: ptsUs + offsetUs, dtsUs: dtsUs + offsetUs};
  }

  return {
    onVideo: unit => writer.writeVideo(moveToFileTimeline(unit)),
    onAudio: unit => writer.writeAudio(moveToFileTimeline(unit)),

    onTracks(tracks) {
      handle.sendCommand(hasMuxer ? 'changeTracks' : 'create', {type: 'muxer', ...tracks});
      hasMuxer = true;
    },

    onDiscontinuity() {
      offsetUs = null;
    },

    /** Call it after the receiver has stopped. */
    async close() {
      // The receiver's last units arrive in the first round trip, and their packets in the second.
      await host.synchronize();
      await host.synchronize();
      handle.close();
      if (fileDescriptor !== null) {
        fs.closeSync(fileDescriptor);
      }
    },
  };
}
