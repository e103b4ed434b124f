import {createTrack, createVideoTrack} from './clipTracks';
import {getMonotonicUs, sleepUntil} from './clock';

/** Returns the clip in the codec of `video` that best matches its size, then its frame rate. */
function selectClip(clips, video) {
  const getScore = clip => 2 * (clip.height === video.height) + (clip.fps === video.fps);
  const [bestClip] = clips
    .filter(clip => clip.codec === undefined || clip.codec === video.codec)
    .sort((first, second) => getScore(second) - getScore(first));
  if (!bestClip) {
    throw new Error(`No clip has the codec ${video.codec}`);
  }
  return bestClip;
}

/**
 * Returns a sender's source that plays `clips` (see loadClip.js) in real time, at their recorded
 * bitrate. New video settings select another clip for the video, while the audio continues.
 * Unless `isLooping`, `onEnd()` runs after the last access unit.
 */
export function createFileSource(output, {clips, isLooping = false, onEnd}) {
  let currentTracks = null;

  const getNextTimeUs = ({video, audio}) => Math.min(video.getTimeUs(), audio.getTimeUs());

  async function writeNextUnit(tracks) {
    const {video, audio} = tracks;
    if (audio.getTimeUs() < video.getTimeUs()) {
      const ptsUs = audio.getTimeUs();
      output.writeAudio({...audio.takeUnit(), ptsUs});
    } else if (!(await output.shouldEncodeFrame(video.getTimeUs()))) {
      video.skipFrame();
    } else if (video === currentTracks?.video) {
      output.writeVideo(video.takeFrame());
    }
  }

  async function playTracks(tracks) {
    while (tracks === currentTracks) {
      if (getNextTimeUs(tracks) === Infinity) {
        onEnd?.();
        return;
      }
      await sleepUntil(getNextTimeUs(tracks));
      if (tracks === currentTracks) {
        await writeNextUnit(tracks);
      }
    }
  }

  return {
    getTracks(video) {
      const {codec, audioUnits} = selectClip(clips, video);
      return {codec, hasAudio: audioUnits.length > 0};
    },

    start(video) {
      const {videoUnits, audioUnits} = selectClip(clips, video);
      const videoStartUs = videoUnits[0]?.dtsUs ?? Infinity;
      const audioStartUs = audioUnits[0]?.ptsUs ?? Infinity;
      const offsetUs = getMonotonicUs() - Math.min(videoStartUs, audioStartUs);
      currentTracks = {
        video: createVideoTrack(videoUnits, {startUs: videoStartUs + offsetUs, isLooping}),
        audio: createTrack(audioUnits, {startUs: audioStartUs + offsetUs, isLooping}),
      };
      playTracks(currentTracks);
    },

    setVideoSettings(video) {
      const {videoUnits} = selectClip(clips, video);
      const startUs = currentTracks.video.getTimeUs();
      currentTracks.video = createVideoTrack(videoUnits, {startUs, isLooping});
    },

    setVideoBitrateKbps() {},

    requestKeyframe: () => currentTracks.video.requestKeyframe(),

    stop() {
      currentTracks = null;
    },
  };
}
