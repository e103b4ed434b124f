import {StackActions} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useState} from 'react';

import {SessionsContext} from '../context/SessionsContext';
import {LIVE_ROUTE_NAMES} from '../hooks/liveRouteNames';
import {useAuth} from '../hooks/useAuth';
import {useIsStreamActive} from '../hooks/useIsStreamActive';
import {useMembership} from '../hooks/useMembership';
import {useServices} from '../hooks/useServices';
import {useToast} from '../hooks/useToast';
import {parseInviteLink} from '../sessions/parseInvite';

/** Join also exists signed out, so the navigator would keep it as the root after a sign-out. */
function useSignInReset(navigationRef) {
  const manager = useContext(SessionsContext);
  const {user, isTokenRevoked} = useAuth();
  const isSignedOut = !user;

  useEffect(() => {
    const [rootRoute] = navigationRef.getRootState().routes;
    // The server deletes inactive guests. Their new invite stays open, and joining creates a user.
    const hasPendingInvite = isTokenRevoked && Boolean(rootRoute.params?.code);
    const isJoinInUse = hasPendingInvite || manager.store.getSnapshot().isJoining;
    if (isSignedOut && rootRoute.name === 'Join' && !isJoinInUse) {
      navigationRef.reset({routes: [{name: 'SignIn'}]});
    }
  }, [isSignedOut, isTokenRevoked, manager, navigationRef]);
}

/** Opens invite links, and on a launch without one returns to the joined session. */
export function useSessionRouting(navigationRef) {
  const {links, config} = useServices();
  const showToast = useToast();
  const isStreamActive = useIsStreamActive();
  const {isLoaded, joinedSession} = useMembership();
  const [pendingLink, setPendingLink] = useState(null);

  useSignInReset(navigationRef);

  const openScreen = (routeName, params) => {
    const currentRouteName = navigationRef.getCurrentRoute().name;
    if (isStreamActive && currentRouteName !== routeName) {
      showToast({message: 'Stop the stream, then open the invite again.', tone: 'warning'});
    } else if (LIVE_ROUTE_NAMES.includes(currentRouteName)) {
      // A covered Live screen would keep the camera, so Join replaces it.
      navigationRef.dispatch(StackActions.popTo(routeName, params));
    } else {
      navigationRef.navigate(routeName, params, {pop: true});
    }
  };

  const openLink = useEffectEvent(({url, isLaunch}) => {
    const invite = url && parseInviteLink(url, config);
    if (joinedSession && (invite ? invite.code === joinedSession.code : isLaunch)) {
      openScreen('GuestLive');
    } else if (invite) {
      openScreen('Join', invite);
    }
  });

  useEffect(() => {
    links.getInitialUrl().then(url => setPendingLink(link => link ?? {url, isLaunch: true}));
    return links.subscribe(url => setPendingLink({url, isLaunch: false}));
  }, [links]);

  useEffect(() => {
    if (pendingLink && isLoaded) {
      setPendingLink(null);
      openLink(pendingLink);
    }
  }, [pendingLink, isLoaded]);
}
