import {CODECS} from '../../src/profiles/profileOptions';
import {createFileSink} from './createFileSink';
import {createReceiver} from './createReceiver';
import {createSender} from './createSender';
import {parseNumbers} from './hostProtocol';
import {loadClip} from './loadClip';
import {createConnection, createListener} from './sockets';
import {startHost} from './startHost';

function createEngine(host, {createSource, sink = {}}) {
  return {
    getCapabilities: () => ({codecs: CODECS}),
    createConnection: options => createConnection(host, options),
    createListener: options => createListener(host, options),
    createSender: () => createSender(host, createSource),
    createReceiver: callbacks => createReceiver(host, callbacks, sink),

    /** Returns an engine on the same process, with another `createSource` or `sink`. */
    withMedia: media => createEngine(host, {createSource, sink, ...media}),
    loadClip: filePath => loadClip(host, filePath),
    createFileSink: filePath => createFileSink(host, filePath),

    /** Resolves to `{muxMs, demuxMs, memoryByteCount}`: Kotlin's live heap, Swift's resident set. */
    async measureThroughput({bitrateKbps, durationSec}) {
      return parseNumbers(await host.sendRequest('measureThroughput', {bitrateKbps, durationSec}));
    },

    /** Closes every socket and ends the process. */
    shutdown: host.shutdown,
  };
}

/**
 * Resolves to an SrtEngine on the `kotlin` or `swift` core, which runs in a child process over the
 * system's libsrt. `createSource` replaces each sender's encoders (see createSender.js), and `sink`
 * each receiver's decoders (see accessUnits.js).
 */
export async function startCoreEngine({core, createSource, sink}) {
  return createEngine(await startHost(core), {createSource, sink});
}
