import {useIsFocused} from '@react-navigation/native';
import {StatusBar, StyleSheet, View} from 'react-native';
import {darkColors} from '../../../assets/styles/colors';
import {DarkThemeProvider} from '../../context/ThemeContext';
import {useBroadcastActions} from '../../hooks/useBroadcastActions';
import {useBroadcastNotices} from '../../hooks/useBroadcastNotices';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {usePictureInPicture} from '../../hooks/usePictureInPicture';
import {useRunReporting} from '../../hooks/useRunReporting';
import {useStore} from '../../hooks/useStore';
import {getAccessStatus} from '../../live/createMediaAccess';
import {isRunActive} from '../../live/runState';
import {LeaveGuard} from '../../modals/LeaveGuard';
import {CameraPreview} from './CameraPreview';
import {DuplexVideo} from './DuplexVideo';
import {LiveOverlay} from './LiveOverlay';
import {PermissionPrompt} from './PermissionPrompt';

const BroadcastView = ({
  broadcast,
  profile,
  session,
  closeLabel = 'Close',
  onClose,
  onEditProfile,
}) => {
  const {mediaAccess, outbound, inbound, store} = broadcast;
  const accessStatus = useStore(mediaAccess.store, getAccessStatus);
  const isStreaming = useStore(outbound.runStore, isRunActive);
  const codec = useStore(store, state => state.effectiveVideo.codec);
  const actions = useBroadcastActions(broadcast);
  const pip = usePictureInPicture();
  useBroadcastNotices(broadcast);
  useRunReporting({runStore: outbound.runStore, mode: profile.mode, codec});

  if (accessStatus === 'checking') {
    return null;
  }
  if (accessStatus !== 'granted') {
    return <PermissionPrompt title={profile.name} mediaAccess={mediaAccess} onClose={onClose} />;
  }
  return (
    <>
      {inbound ? (
        <DuplexVideo
          broadcast={broadcast}
          actions={actions}
          endpoint={profile.inbound}
          session={session}
          pip={pip}
        />
      ) : (
        <CameraPreview broadcast={broadcast} actions={actions} />
      )}
      <LiveOverlay
        broadcast={broadcast}
        actions={actions}
        profile={profile}
        session={session}
        pip={inbound && pip}
        closeLabel={closeLabel}
        onClose={onClose}
        onEditProfile={onEditProfile}
      />
      <LeaveGuard
        isActive={isStreaming}
        title="Stop the stream?"
        message="Leaving this screen takes you off air."
        confirmLabel="Stop and leave"
        cancelLabel="Stay live"
      />
    </>
  );
};

/**
 * The whole Live interface. `broadcast` is null until it exists. `session` is undefined for a solo
 * stream, and `onEditProfile` for a guest.
 */
export const LiveView = props => {
  const isFocused = useIsFocused();
  const isLandscape = useIsLandscape();
  return (
    <DarkThemeProvider>
      {isFocused && <StatusBar barStyle="light-content" hidden={isLandscape} />}
      <View style={styles.screen}>{props.broadcast && <BroadcastView {...props} />}</View>
    </DarkThemeProvider>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: darkColors.video},
});
