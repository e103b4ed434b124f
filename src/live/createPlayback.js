import {createInboundStream} from '../streaming/createInboundStream';
import {createStore} from '../utils/createStore';
import {bindRunResources} from './bindRunResources';

/** The Player's model. A source is `{name, endpoint, profileId}`; a link has no `profileId`. */
export function createPlayback(services) {
  const store = createStore({source: null, isMuted: false});
  const inbound = createInboundStream(services);
  const {receiver, runStore} = inbound;
  const unbindResources = bindRunResources({services, runStore, usesMicrophone: false});

  function play(source) {
    inbound.stop();
    inbound.start({endpoint: source.endpoint});
    store.update({source});
  }

  function stop() {
    inbound.stop();
    store.update({source: null});
  }

  function setMuted(isMuted) {
    receiver.setMuted(isMuted);
    store.update({isMuted});
  }

  function release() {
    stop();
    unbindResources();
  }

  return {store, inbound, play, stop, setMuted, release};
}
