import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/styles/layout';
import {useNow} from '../../hooks/useNow';
import {getEndTitle, getExpiryText} from '../../messages/sessionMessages';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {IconTile} from '../IconTile';
import {Tag} from '../Tag';
import {Touchable} from '../Touchable';

export const SessionRow = ({session, isHosted, onPress}) => {
  const nowMs = useNow();
  const isOpen = session.status === 'open';
  const lifetimeText = isOpen ? getExpiryText(session, nowMs) : getEndTitle(session);
  const detail = isHosted ? lifetimeText : `Hosted by ${session.hostName}`;

  return (
    <Touchable
      aria-label={`${session.name}, ${session.code}`}
      accessibilityHint={detail}
      onPress={onPress}>
      <Card style={styles.row}>
        <IconTile icon={isOpen ? 'account-group-outline' : 'history'} />
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {session.name}
          </AppText>
          <AppText variant="label" color="secondaryText" numberOfLines={1}>
            {detail}
          </AppText>
          <View style={styles.tags}>
            <Tag label={session.code} icon={isOpen && session.isLocked ? 'lock' : undefined} />
            {isOpen && isHosted && (
              <Tag icon="account" label={`${session.guestCount} of ${session.maxGuestCount}`} />
            )}
          </View>
        </View>
        <Icon name="chevron-right" color="secondaryText" />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm},
  texts: {flex: 1, gap: 2},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2},
});
