import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {RemoteControl} from '../components/remote/RemoteControl';
import {Screen} from '../components/Screen';
import {SessionEnded} from '../components/sessions/SessionEnded';
import {useHostedSession} from '../hooks/useHostedSession';

export const RemoteControlScreen = ({navigation, route}) => {
  const {sessionId, userId} = route.params;
  const {session, guests, isDisconnected} = useHostedSession(sessionId);
  const guest = guests?.find(candidate => candidate.userId === userId);

  if (session?.status !== 'open') {
    return <SessionEnded session={session} onBack={() => navigation.popToTop()} />;
  }

  if (!guest) {
    return (
      <Screen title={session.name} onBack={navigation.goBack}>
        <EmptyState
          icon="account-off-outline"
          title="No longer in the session"
          message="This guest has left or been removed.">
          <Button label="Back to the session" variant="primary" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  return <RemoteControl guest={guest} isDisconnected={isDisconnected} onBack={navigation.goBack} />;
};
