import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../../assets/styles/layout';
import {useGuestTelemetry} from '../../hooks/useGuestTelemetry';
import {useNow} from '../../hooks/useNow';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getEndpointText, getGuestStatusText, getLastSeenText} from '../../messages/sessionMessages';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {Card} from '../Card';
import {Tag} from '../Tag';
import {Touchable} from '../Touchable';
import {GuestStateChip} from './GuestStateChip';

const MIN_WINDOW_WIDTH_FOR_AVATAR = 360;

/** The only part of the guest list that telemetry re-renders. */
const OnlineStatus = ({guest}) => getGuestStatusText(guest, useGuestTelemetry(guest).latest);

const OfflineStatus = ({guest}) => getLastSeenText(guest, useNow());

/** Has no `aria-label`, so that a screen reader announces its name, state and figures. */
export const GuestRow = ({guest, onPress}) => {
  const styles = useThemedStyles(createStyles);
  const {width} = useWindowDimensions();
  const state = guest.isOnline ? guest.state : null;

  return (
    <Touchable accessibilityHint="Opens Remote Control" onPress={onPress}>
      <Card style={[styles.card, state?.isTallyEnabled && styles.onAir]}>
        <View style={styles.summary}>
          {width >= MIN_WINDOW_WIDTH_FOR_AVATAR && <Avatar name={guest.displayName} />}
          <View style={styles.flexible}>
            <AppText variant="bodyBold" numberOfLines={1}>
              {guest.displayName}
            </AppText>
            <AppText variant="label" color="secondaryText" numberOfLines={2}>
              {guest.isOnline ? <OnlineStatus guest={guest} /> : <OfflineStatus guest={guest} />}
            </AppText>
          </View>
          <GuestStateChip guest={guest} />
        </View>
        <View style={styles.details}>
          <AppText variant="caption" color="secondaryText" numberOfLines={2} style={styles.address}>
            {getEndpointText(guest.endpoints.outbound)}
          </AppText>
          {state?.isTallyEnabled && <Tag icon="access-point" label="On air" />}
          {state?.camera?.micMuted && <Tag icon="microphone-off" label="Muted" />}
          {guest.isControlTakenBack && <Tag icon="hand-back-left" label="Has control" />}
        </View>
      </Card>
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    card: {gap: 10, paddingBottom: spacing.sm},
    onAir: {borderColor: colors.live},
    summary: {flexDirection: 'row', alignItems: 'center', gap: 10},
    flexible: {flex: 1},
    details: {
      minHeight: 31,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      gap: 6,
      paddingTop: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    address: {flexGrow: 1},
  });
