import {useStore} from '../../hooks/useStore';
import {AudioMeters} from '../AudioMeters';
import {InlineMessage} from '../InlineMessage';

/** The feed's meters, or the reason why it plays without sound. */
export const FeedAudioLevel = ({inbound}) => {
  const codecName = useStore(inbound.runStore, run => run.unsupportedAudioCodec);
  return codecName ? (
    <InlineMessage
      tone="warning"
      message={`No sound: ${codecName} isn’t supported. Ask for AAC.`}
    />
  ) : (
    <AudioMeters source={inbound.receiver} />
  );
};
