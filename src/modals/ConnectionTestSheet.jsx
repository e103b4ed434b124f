import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {ConnectionTestResult} from '../components/profiles/ConnectionTestResult';
import {getEndpointTitle} from '../messages/profileMessages';
import {ENDPOINT_NAMES_BY_MODE} from '../profiles/profileOptions';
import {BottomSheet} from './BottomSheet';

/** Tests the endpoints of `profile` each time that it opens. */
export const ConnectionTestSheet = ({isVisible, profile, onClose}) => (
  <BottomSheet isVisible={isVisible} title="Connection test" onClose={onClose}>
    {ENDPOINT_NAMES_BY_MODE[profile.mode].map(endpointName => (
      <ConnectionTestResult
        key={endpointName}
        label={getEndpointTitle(profile.mode, endpointName)}
        endpoint={profile[endpointName]}
      />
    ))}
    <AppText variant="label" color="secondaryText">
      The test sends no video or sound. Some receivers, such as ffmpeg, stop listening after one
      call, so restart those before you go live.
    </AppText>
    <Button label="Done" onPress={onClose} />
  </BottomSheet>
);
