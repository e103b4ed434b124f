import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {RefreshControl} from 'react-native';

import {Banner} from '../components/Banner';
import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {IconButton} from '../components/IconButton';
import {Screen} from '../components/Screen';
import {SessionList} from '../components/sessions/SessionList';
import {SkeletonList} from '../components/SkeletonList';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useAuth} from '../hooks/useAuth';
import {useMembership} from '../hooks/useMembership';
import {useSessionClient} from '../hooks/useSessionClient';
import {useStore} from '../hooks/useStore';
import {useTheme} from '../hooks/useTheme';
import {NewSessionSheet} from '../modals/NewSessionSheet';

export const SessionsScreen = ({navigation}) => {
  const {colors} = useTheme();
  const {user} = useAuth();
  const {host} = useSessionClient();
  const {joinedSession} = useMembership();
  const {status, sessions} = useStore(host.store);
  const [isCreating, setIsCreating] = useState(false);
  const refresh = useAsyncAction(host.loadSessions);
  const isEmpty = sessions.length === 0;

  useFocusEffect(
    useCallback(() => {
      host.loadSessions();
    }, [host]),
  );

  const openJoin = () => navigation.navigate('Join');
  const openNewSession = () => setIsCreating(true);

  const openSession = ({id, hostId, code}) => {
    if (hostId === user.id) {
      navigation.navigate('Session', {sessionId: id});
    } else if (id === joinedSession?.id) {
      navigation.navigate('GuestLive');
    } else {
      navigation.navigate('Join', {code});
    }
  };

  const openCreatedSession = session => {
    // The user may have dismissed the sheet and gone live during the request.
    if (navigation.isFocused()) {
      openSession(session);
    }
  };

  const actions = (
    <>
      <Button
        label="Join"
        aria-label="Join a session"
        icon="qrcode-scan"
        isSmall
        onPress={openJoin}
      />
      <IconButton icon="plus" label="New session" variant="primary" onPress={openNewSession} />
    </>
  );
  const refreshControl = (
    <RefreshControl
      refreshing={refresh.isPending}
      tintColor={colors.secondaryText}
      onRefresh={refresh.run}
    />
  );

  return (
    <Screen title="Sessions" actions={!isEmpty && actions} scrollProps={{refreshControl}}>
      {isEmpty && status === 'loading' && <SkeletonList label="Loading sessions" />}
      {isEmpty && status === 'ready' && (
        <EmptyState
          icon="account-group-outline"
          title="No sessions yet"
          message="Invite guests with one link, then run their cameras from here.">
          <Button label="New session" icon="plus" variant="primary" onPress={openNewSession} />
          <Button label="Join a session" variant="link" onPress={openJoin} />
        </EmptyState>
      )}
      {isEmpty && status === 'failed' && (
        <EmptyState
          icon="cloud-off-outline"
          title="Couldn’t load sessions"
          message="Check your connection and try again. Your profiles still work.">
          <Button
            label="Try again"
            variant="primary"
            isLoading={refresh.isPending}
            onPress={refresh.run}
          />
        </EmptyState>
      )}
      {!isEmpty && status === 'failed' && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message="Couldn’t refresh. This list may be out of date."
          action={<Button label="Retry" isSmall onPress={refresh.run} />}
        />
      )}
      <SessionList sessions={sessions} userId={user.id} onOpen={openSession} />
      <NewSessionSheet
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={openCreatedSession}
        onNewProfile={() => navigation.navigate('ProfileEditor', {mode: 'duplex'})}
      />
    </Screen>
  );
};
