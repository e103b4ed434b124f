import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {darkColors} from '../../../assets/styles/colors';
import {spacing} from '../../../assets/styles/layout';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsDebouncing} from '../../hooks/useIsDebouncing';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Chip} from '../Chip';
import {Icon} from '../Icon';
import {OverlayCard} from './OverlayCard';

export const OnAirChip = () => {
  useAnnouncement('On air');
  return (
    <Chip
      accessible
      role="alert"
      aria-live="assertive"
      label="ON AIR"
      icon="access-point"
      fillColor="live"
      style={styles.onAir}
    />
  );
};

/** The largest safe-area inset approximates the radius of the display's corners. */
export const TallyBorder = () => {
  const {top, right, bottom, left} = useSafeAreaInsets();
  return (
    <View
      testID="tally-border"
      style={[styles.tally, {borderRadius: Math.max(top, right, bottom, left)}]}
    />
  );
};

export const CueBanner = ({text}) => {
  const label = `Cue from the studio: ${text}`;
  useAnnouncement(label);
  return (
    <OverlayCard
      accessible
      role="alert"
      aria-live="assertive"
      aria-label={label}
      style={styles.cue}>
      <Icon name="message-text" size={20} color="onWarningFill" />
      <AppText variant="heading" color="onWarningFill" isCompact>
        {text}
      </AppText>
    </OverlayCard>
  );
};

/** Takes control from the operator, or gives it back. */
export const ControlHandover = ({session}) => {
  const isDebouncing = useIsDebouncing(session.isControlTakenBack);
  if (session.endReason) {
    return null;
  }
  if (session.isControlTakenBack) {
    return (
      <Button
        label="Give control back"
        icon="remote"
        variant="overlay"
        isSmall
        isDebouncing={isDebouncing}
        onPress={session.onGrantControl}
      />
    );
  }
  return (
    <Button
      label="Take back control"
      icon="hand-back-right-outline"
      variant="overlay"
      isSmall
      isDebouncing={isDebouncing}
      onPress={session.onTakeBack}
    />
  );
};

const styles = StyleSheet.create({
  onAir: {justifyContent: 'center'},
  tally: {
    position: 'absolute',
    inset: 0,
    borderWidth: 5,
    borderColor: darkColors.live,
    // Fills the corners of a display that is squarer than the border.
    boxShadow: `0 0 0 32px ${darkColors.live}`,
    pointerEvents: 'none',
  },
  cue: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: darkColors.onFill,
  },
});
