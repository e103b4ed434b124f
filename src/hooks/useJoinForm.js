import {useContext, useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';

import {SessionsContext} from '../context/SessionsContext';
import {parseCodeInput, parseInvite} from '../sessions/parseInvite';
import {validateJoinRequest} from '../sessions/validateJoinRequest';
import {useAsyncAction} from './useAsyncAction';
import {useAuth} from './useAuth';
import {useServices} from './useServices';

const EMPTY_INVITE = {code: '', serverUrl: null};

/** `linkInvite` is the parsed invite link that opened the screen, if any. */
export function useJoinForm({linkInvite, onJoined}) {
  const manager = useContext(SessionsContext);
  const {clipboard, config} = useServices();
  const {user, serverUrl: currentServerUrl} = useAuth();
  const [invite, setInvite] = useState(EMPTY_INVITE);
  const [inviteError, setInviteError] = useState(null);
  const [name, setName] = useState(user && !user.isAnonymous ? user.displayName : '');
  const [isConfirmingServer, setIsConfirmingServer] = useState(false);
  const serverUrl = invite.serverUrl ?? currentServerUrl;
  const isNewServer = serverUrl !== currentServerUrl;

  const joinAction = useAsyncAction(async ({isServerConfirmed}) => {
    setInviteError(null);
    const request = validateJoinRequest({code: invite.code, name, serverUrl});
    Keyboard.dismiss();
    const needsConfirmation = isNewServer && currentServerUrl !== null && !isServerConfirmed;
    setIsConfirmingServer(needsConfirmation);
    if (!needsConfirmation) {
      await manager.joinSession(request);
      onJoined();
      setInvite(EMPTY_INVITE);
    }
  });

  const applyInvite = ({errorCode, ...parsedInvite}) => {
    joinAction.clearError();
    setInviteError(errorCode ? {code: errorCode} : null);
    if (!errorCode) {
      setInvite(parsedInvite);
    }
  };

  const applyInviteText = text => applyInvite(parseInvite(text, config));

  const applyLinkInvite = useEffectEvent(applyInvite);
  useEffect(() => {
    if (linkInvite?.code || linkInvite?.errorCode) {
      applyLinkInvite(linkInvite);
    }
  }, [linkInvite]);

  const changeCode = text => {
    const parsedInvite = parseCodeInput(text, invite.code, config);
    // Correcting a character keeps the link's server. Emptying the field starts afresh.
    const keptServerUrl = parsedInvite.code ? invite.serverUrl : null;
    applyInvite({...parsedInvite, serverUrl: parsedInvite.serverUrl ?? keptServerUrl});
  };

  const changeName = text => {
    setName(text);
    if (joinAction.error?.code === 'NAME_REQUIRED') {
      joinAction.clearError();
    }
  };

  return {
    code: invite.code,
    name,
    serverUrl,
    isNewServer,
    isFromLink: invite.serverUrl !== null,
    error: inviteError ?? joinAction.error,
    isJoining: joinAction.isPending,
    isConfirmingServer,
    changeCode,
    changeName,
    applyInviteText,
    pasteInvite: () => clipboard.getText().then(applyInviteText),
    submit: () => joinAction.run({isServerConfirmed: false}),
    confirmServer: () => joinAction.run({isServerConfirmed: true}),
    cancelServer: () => setIsConfirmingServer(false),
  };
}
