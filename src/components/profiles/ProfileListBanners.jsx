import {StyleSheet} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {useProfiles} from '../../hooks/useProfiles';
import {useServices} from '../../hooks/useServices';
import {useStore} from '../../hooks/useStore';
import {Banner} from '../Banner';

export const ProfileListBanners = () => {
  const {unreadableCount} = useProfiles();
  const {isOnline} = useStore(useServices().network);
  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="wifi-off"
          title="No network"
          message="Your profiles are saved on this phone and stay editable."
          style={styles.banner}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={`${unreadableCount} ${unreadableCount === 1 ? 'profile' : 'profiles'} can’t be read`}
          message="Nothing was deleted. Try updating Cueline."
          style={styles.banner}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
});
