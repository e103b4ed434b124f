import {useEffect, useState} from 'react';

import {isRunActive} from '../live/runState';
import {useServices} from './useServices';
import {useSessionClient} from './useSessionClient';
import {useStore} from './useStore';

const RECONNECTING_FIELDS = ['codec', 'latencyMs'];

/**
 * Returns the latest `commands` by field, and `sendCommand(field, value)`. A command that makes a
 * running stream reconnect goes through `confirmation` first. The screen stays awake meanwhile.
 */
export function useRemoteControl(guest) {
  const {keepAwake} = useServices();
  const sender = useSessionClient().host.getRemoteGuest(guest).commands;
  const commands = useStore(sender.store);
  const [request, setRequest] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => keepAwake.acquire(), [keepAwake]);
  useEffect(() => sender.clearFinishedCommands, [sender]);

  const sendCommand = (field, value) => {
    if (RECONNECTING_FIELDS.includes(field) && isRunActive({state: guest.state.runState})) {
      setRequest({field, value});
      setIsConfirming(true);
    } else {
      sender.sendCommand(field, value);
    }
  };

  const confirmation = request && {
    field: request.field,
    isVisible: isConfirming,
    onCancel: () => setIsConfirming(false),
    onConfirm: () => {
      setIsConfirming(false);
      sender.sendCommand(request.field, request.value);
    },
  };

  return {commands, sendCommand, confirmation};
}
