import {createBridgeClient} from './createBridgeClient';
import {createReceiver} from './createReceiver';
import {createSender} from './createSender';
import {createConnection, createListener} from './sockets';

/** Returns an `SrtEngine` that runs its codecs in WebCodecs and its sockets in the preview server. */
export function createEngine({hardware, network}) {
  const bridge = createBridgeClient(network);

  return {
    getCapabilities: () => ({codecs: hardware.getSnapshot().codecs}),
    createConnection: options => createConnection(bridge, {options}),
    createListener: options => createListener(bridge, options),
    createSender: callbacks => createSender(hardware, callbacks),
    createReceiver,
  };
}
