import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/styles/layout';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export const Avatar = ({name}) => {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[styles.avatar, {backgroundColor: colors.secondaryButton}]}>
      <AppText variant="bodyBold" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    aspectRatio: 1,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
