import {isPassphraseMissing} from '../streaming/connection/socketOptions';
import {createInboundStream} from '../streaming/createInboundStream';
import {bindRunResources} from './bindRunResources';

/** The studio's feed in Duplex. It runs independently of the outbound stream. */
export function createReturnFeed({services, store}) {
  const inbound = createInboundStream(services);
  const {runStore} = inbound;
  const unbindResources = bindRunResources({services, runStore, usesMicrophone: false});

  return {
    inbound,

    /** Does nothing while the feed is active, or until `endpoint` has its passphrase. */
    ensureStarted(endpoint) {
      if (!isPassphraseMissing(endpoint)) {
        inbound.start({endpoint});
      }
    },

    setMuted(isReturnMuted) {
      inbound.receiver.setMuted(isReturnMuted);
      store.update({isReturnMuted});
    },

    release() {
      inbound.stop();
      unbindResources();
    },
  };
}
