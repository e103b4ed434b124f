import {EventEmitter} from 'node:events';

import {playStudioClip} from './studio/playStudioClip';

const STUDIO_CODECS_BY_NAME = new Map([
  ['studio', ['h264', 'aac']],
  ['studio-audio', ['aac']],
]);

/** Forwards what `publish:NAME` sends to each `read:NAME`, unless `isPaused()`. */
export function createRelay({isPaused}) {
  const feeds = new EventEmitter().setMaxListeners(0);

  function subscribeToFeed(name, onData) {
    if (STUDIO_CODECS_BY_NAME.has(name)) {
      return playStudioClip(STUDIO_CODECS_BY_NAME.get(name), onData);
    }
    feeds.on(`publish:${name}`, onData);
    return () => feeds.off(`publish:${name}`, onData);
  }

  return {
    addConnection(connection) {
      const [, role, name] = /^(publish|read):(.+)$/.exec(connection.streamId) ?? [];
      if (role === 'publish') {
        connection.on('data', payload => feeds.emit(connection.streamId, payload));
      } else if (role === 'read') {
        const unsubscribe = subscribeToFeed(name, bytes => {
          if (!isPaused()) {
            connection.send(bytes);
          }
        });
        connection.once('close', unsubscribe);
      }
    },
  };
}
