import {StyleSheet, View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import {opacities, sizes} from '../../../assets/styles/layout';
import {formatMode} from '../../utils/format';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {ProfileSummary} from './ProfileSummary';

/** Uses gesture-handler's Pressable, which the surrounding swipe gesture can cancel. */
export const ProfileRow = ({profile, onPress, onMenuPress}) => (
  <Card style={styles.card}>
    <View style={styles.main}>
      <Pressable
        role="button"
        aria-label={profile.name}
        accessibilityHint={`Opens this ${formatMode(profile.mode)} profile`}
        onPress={onPress}
        style={({pressed}) => [styles.summary, pressed && styles.pressed]}>
        <ProfileSummary profile={profile} />
      </Pressable>
    </View>
    <Pressable
      role="button"
      aria-label={`Options for ${profile.name}`}
      onPress={onMenuPress}
      style={({pressed}) => [styles.menu, pressed && styles.pressed]}>
      <Icon name="dots-vertical" color="secondaryText" />
    </Pressable>
  </Card>
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 0, padding: 0},
  main: {flex: 1},
  summary: {paddingVertical: 12, paddingLeft: 14},
  menu: {width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
  pressed: {opacity: opacities.pressed},
});
