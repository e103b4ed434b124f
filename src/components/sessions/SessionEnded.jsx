import {getEndTitle} from '../../messages/sessionMessages';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {Screen} from '../Screen';

/** `session` is undefined once the server has deleted it. */
export const SessionEnded = ({session = {}, onBack}) => (
  <Screen title={session.name} onBack={onBack}>
    <EmptyState
      icon={session.endReason === 'expired' ? 'timer-sand-complete' : 'door-closed'}
      title={getEndTitle(session)}
      message="Its code no longer works. Create a new session to invite guests again.">
      <Button label="Back to sessions" variant="primary" onPress={onBack} />
    </EmptyState>
  </Screen>
);
