import {StyleSheet, View} from 'react-native';
import {sizes} from '../../../assets/styles/layout';
import {formatMode} from '../../utils/format';
import {Card} from '../Card';
import {GesturePressable} from '../GesturePressable';
import {Icon} from '../Icon';
import {ProfileSummary} from './ProfileSummary';

export const ProfileRow = ({profile, onPress, onMenuPress}) => (
  <Card style={styles.card}>
    <View style={styles.main}>
      <GesturePressable
        label={profile.name}
        accessibilityHint={`Opens this ${formatMode(profile.mode)} profile`}
        onPress={onPress}
        style={styles.summary}>
        <ProfileSummary profile={profile} />
      </GesturePressable>
    </View>
    <GesturePressable
      label={`Options for ${profile.name}`}
      onPress={onMenuPress}
      style={styles.menu}>
      <Icon name="dots-vertical" color="secondaryText" />
    </GesturePressable>
  </Card>
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 0, padding: 0},
  main: {flex: 1},
  summary: {paddingVertical: 12, paddingLeft: 14},
  menu: {width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
});
