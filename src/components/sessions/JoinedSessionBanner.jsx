import {useMembership} from '../../hooks/useMembership';
import {Banner} from '../Banner';
import {Button} from '../Button';

/** Leads a guest who navigated back from Live into their session again. */
export const JoinedSessionBanner = ({onReturn}) => {
  const {joinedSession} = useMembership();
  return (
    joinedSession && (
      <Banner
        icon="account-group-outline"
        title="You’re still in a session"
        message={joinedSession.name}
        action={<Button label="Return" variant="accent" isSmall onPress={onReturn} />}
      />
    )
  );
};
