import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/styles/layout';
import {useTheme} from '../hooks/useTheme';
import {Icon} from './Icon';

/** The tinted square that leads a list row. */
export const IconTile = ({icon}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.tile, {backgroundColor: colors.accentSurface}]}>
      <Icon name={icon} size={24} color="accentText" />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
