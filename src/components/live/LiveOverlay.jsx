import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useOverlayPadding} from '../../hooks/useOverlayPadding';
import {useStreamAction} from '../../hooks/useStreamAction';
import {BroadcastStatus} from './BroadcastStatus';
import {CameraPanel} from './CameraPanel';
import {ControlRail} from './ControlRail';
import {MessageArea} from './MessageArea';
import {MicrophoneLevel} from './MicrophoneLevel';
import {OverlayCard} from './OverlayCard';
import {ControlHandover, CueBanner, OnAirChip, TallyBorder} from './SessionIndicators';
import {StreamSummary} from './StreamSummary';
import {TopBar} from './TopBar';

/** Lays out everything above the video. Touches between the controls reach the video. */
export const LiveOverlay = ({
  broadcast,
  actions,
  profile,
  session,
  pip,
  closeLabel,
  onClose,
  onEditProfile,
}) => {
  const isLandscape = useIsLandscape();
  const isShortWindow = useIsShortWindow();
  const padding = useOverlayPadding();
  const [isPanelRequested, setIsPanelRequested] = useState(false);
  // On a small phone the panel leaves no room for the countdown's Cancel button.
  const isPanelOpen = isPanelRequested && !session?.countdownSec;
  const closePanel = () => setIsPanelRequested(false);
  useHardwareBack(isPanelOpen, closePanel);

  const isStartBlocked = Boolean(session?.isWaitingForStudio || session?.endReason);
  const streamAction = useStreamAction({broadcast, actions, isStartBlocked, isPanelOpen});
  const controlProps = {broadcast, actions, streamAction};
  const controls = isPanelOpen ? (
    <CameraPanel {...controlProps} onClose={closePanel} />
  ) : (
    <ControlRail {...controlProps} onOpenPanel={() => setIsPanelRequested(true)} />
  );
  const topBarProps = {broadcast, isRemoteActive: session?.isRemoteActive, closeLabel, onClose};
  const onAirChip = session?.isTallyEnabled && <OnAirChip />;
  const cueBanner = Boolean(session?.cueText) && <CueBanner text={session.cueText} />;
  const isSummaryVisible = !isPanelOpen && !(isShortWindow && cueBanner);
  const handover = session && <ControlHandover session={session} />;
  const summaryProps = {outbound: broadcast.outbound, profile, isInSession: Boolean(session)};
  const status = (
    <BroadcastStatus
      broadcast={broadcast}
      actions={actions}
      endpoint={profile.outbound}
      session={session}
      onClose={onClose}
      onEditProfile={onEditProfile}
    />
  );

  return (
    <>
      {isLandscape ? (
        <View style={[styles.overlay, styles.row]}>
          <View style={[styles.column, padding, styles.besideControls]}>
            <TopBar {...topBarProps} isNarrow={isPanelOpen}>
              {onAirChip}
            </TopBar>
            <MessageArea pip={pip} isWide={!isPanelOpen} banner={cueBanner}>
              {status}
            </MessageArea>
            {!isPanelOpen && (
              <View style={styles.footer}>
                <StreamSummary {...summaryProps} style={styles.footerSummary}>
                  <MicrophoneLevel broadcast={broadcast} />
                </StreamSummary>
                {handover}
              </View>
            )}
          </View>
          {controls}
        </View>
      ) : (
        <View style={styles.overlay}>
          <View style={[styles.column, padding, styles.aboveControls]}>
            <TopBar {...topBarProps} />
            {onAirChip}
            {cueBanner}
            {isSummaryVisible && <StreamSummary {...summaryProps} />}
            <MessageArea pip={pip}>{status}</MessageArea>
            {!isPanelOpen && (
              <>
                {handover && <View style={styles.centered}>{handover}</View>}
                <OverlayCard style={styles.microphoneCard}>
                  <MicrophoneLevel broadcast={broadcast} />
                </OverlayCard>
              </>
            )}
          </View>
          {controls}
        </View>
      )}
      {session?.isTallyEnabled && <TallyBorder />}
    </>
  );
};

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  row: {flexDirection: 'row'},
  // Its origin is the window's, so MessageArea's layout is in window coordinates.
  column: {flex: 1, gap: spacing.sm, pointerEvents: 'box-none'},
  besideControls: {paddingRight: spacing.md},
  aboveControls: {paddingBottom: spacing.sm},
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  footerSummary: {flex: 1, maxWidth: 360},
  centered: {alignSelf: 'center'},
  microphoneCard: {paddingVertical: spacing.xs},
});
