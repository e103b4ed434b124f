import {createUnitWriter} from './accessUnits';
import {AUDIO_STAND_INS, CAPTURE_STAND_INS} from './deviceStandIns';
import {parseBoolean, parseNumbers} from './hostProtocol';

/**
 * Returns an SrtSender whose camera and encoders are replaced by `createSource(output)`.
 *
 * `output` has async `shouldEncodeFrame(ptsUs)`, `writeVideo(unit)` and `writeAudio(unit)`. The
 * source has `start(video, audio)`, `setVideoSettings(video)`, `setVideoBitrateKbps(bitrateKbps)`,
 * `requestKeyframe()` and `stop()`. It starts with the first connection, so no frame is lost before
 * it. Its optional `getTracks(video)` returns `{codec, hasAudio}`, or throws to refuse `video`.
 */
export function createSender(host, createSource) {
  let settings = null;
  let connection;
  let isSourceRunning = false;
  let stats = {encodedFrameCount: 0, skippedFrameCount: 0};

  const handle = host.createHandle({
    status(fields) {
      stats = parseNumbers(fields);
    },
    keyframeNeeded: () => getRunningSource()?.requestKeyframe(),
  });
  handle.sendCommand('create', {type: 'sender'});

  const source = createSource({
    ...createUnitWriter(handle),
    async shouldEncodeFrame(ptsUs) {
      const reply = await handle.sendRequest('shouldEncodeFrame', {ptsUs: Math.round(ptsUs)});
      return parseBoolean(reply.shouldEncode);
    },
  });
  const getRunningSource = () => (isSourceRunning ? source : null);
  const getTracks = video => source.getTracks?.(video) ?? {codec: video.codec, hasAudio: true};

  function startSourceIfReady() {
    if (settings && connection && !isSourceRunning) {
      isSourceRunning = true;
      source.start(settings.video, settings.audio);
    }
  }

  function updateVideo(changes) {
    settings &&= {...settings, video: {...settings.video, ...changes}};
  }

  return {
    ...AUDIO_STAND_INS,
    ...CAPTURE_STAND_INS,
    getStats: () => stats,
    requestKeyframe: () => getRunningSource()?.requestKeyframe(),
    waitForDelivery: async () => connection?.waitForDelivery(),

    async start(video, audio) {
      handle.sendCommand('start', getTracks(video));
      settings = {video, audio};
      await host.synchronize();
      startSourceIfReady();
    },

    async setVideoSettings(video) {
      const {codec} = getTracks(video);
      if (codec) {
        handle.sendCommand('setVideoCodec', {codec});
      }
      updateVideo(video);
      getRunningSource()?.setVideoSettings(video);
    },

    setVideoBitrateKbps(bitrateKbps) {
      updateVideo({bitrateKbps});
      getRunningSource()?.setVideoBitrateKbps(bitrateKbps);
    },

    setConnection(nextConnection) {
      connection = nextConnection;
      handle.sendCommand('setConnection', {connectionId: connection?.id});
      startSourceIfReady();
    },

    setFrameSkipping(maxSendBufferMs, maxFrameGapMs) {
      handle.sendCommand('setFrameSkipping', {
        maxSendBufferMs: Math.round(maxSendBufferMs),
        maxFrameGapMs: Math.round(maxFrameGapMs),
      });
    },

    stop() {
      getRunningSource()?.stop();
      handle.sendCommand('stop');
      settings = null;
      connection = undefined;
      isSourceRunning = false;
    },
  };
}
