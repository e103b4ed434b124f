import {StyleSheet, View} from 'react-native';
import {darkColors} from '../../../assets/styles/colors';
import {spacing} from '../../../assets/styles/layout';
import {useRunStatus} from '../../hooks/useRunStatus';
import {useServices} from '../../hooks/useServices';
import {getStreamErrorText} from '../../messages/streamMessages';
import {AppText} from '../AppText';
import {AudioMeters} from '../AudioMeters';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {NoPictureBackdrop} from './NoPictureBackdrop';

/** The picture-in-picture has a fixed size, so its text does not scale. */
const Caption = props => (
  <AppText variant="captionBold" numberOfLines={1} allowFontScaling={false} isCentered {...props} />
);

const Placeholder = ({icon, color, title, detail, hasFrame, children}) => (
  <View style={styles.placeholder}>
    <NoPictureBackdrop hasFrame={hasFrame} />
    <Icon name={icon} size={16} color={color} style={styles.icon} />
    <Caption>{title}</Caption>
    {detail && (
      <Caption variant="caption" color="overlayText">
        {detail}
      </Caption>
    )}
    {children}
  </View>
);

const ReturnStatus = ({inbound, endpoint, session, onRetry}) => {
  const {run, status} = useRunStatus(inbound, endpoint);

  if (run.state === 'live' && run.unsupportedAudioCodec) {
    return (
      <Caption color="warning" style={styles.footnote}>
        No sound: needs AAC
      </Caption>
    );
  }
  if (run.state === 'live') {
    return run.hasVideo ? null : (
      <Placeholder icon="headphones" color="success" title="Audio only">
        <AudioMeters source={inbound.receiver} />
      </Placeholder>
    );
  }
  if (run.state === 'error') {
    return (
      <Touchable
        aria-label="Retry the return feed"
        accessibilityHint={status.title}
        onPress={onRetry}
        style={StyleSheet.absoluteFill}>
        <Placeholder icon="alert-circle" color="error" title={status.title} detail="Tap to retry" />
      </Touchable>
    );
  }
  if (session?.endReason) {
    return <Placeholder icon="flag-checkered" color="overlayText" title="Return ended" />;
  }
  // The return is Idle while its passphrase is missing, which a session's studio supplies.
  if (run.state === 'idle' && !session) {
    return (
      <Placeholder
        icon="key-alert"
        color="error"
        title={getStreamErrorText('PASSPHRASE_MISSING').title}
        detail="Edit the profile"
      />
    );
  }
  return (
    <Placeholder
      icon={run.isOffline ? 'wifi-off' : 'dots-horizontal'}
      color="warning"
      title={run.startedAt ? 'Return interrupted' : 'Waiting for return'}
      detail={status?.detail}
      hasFrame={run.hasVideo}
    />
  );
};

export const ReturnFeed = props => {
  const {PlayerView} = useServices();
  return (
    <>
      <PlayerView receiver={props.inbound.receiver} style={StyleSheet.absoluteFill} />
      <ReturnStatus {...props} />
    </>
  );
};

const styles = StyleSheet.create({
  placeholder: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
  },
  footnote: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    padding: 2,
    backgroundColor: darkColors.overlay,
  },
  icon: {position: 'absolute', top: 6, right: spacing.sm},
});
