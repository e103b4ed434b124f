import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../assets/styles/layout';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {AppText} from './AppText';
import {Icon} from './Icon';

export const Tag = ({label, icon}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={12} />}
      <AppText variant="captionBold" isCompact>
        {label}
      </AppText>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    tag: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: 7,
      paddingVertical: 3,
      borderRadius: radii.tag,
      backgroundColor: colors.secondaryButton,
    },
  });
