import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '../hooks/useTheme';

/** A decorative Material Design icon. `color` names a theme token. */
export const Icon = ({name, size = 22, color = 'text', style}) => {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
};
