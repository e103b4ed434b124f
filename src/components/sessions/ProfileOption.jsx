import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../../assets/styles/layout';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {formatAddress, formatMode} from '../../utils/format';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

export const ProfileOption = ({profile, isSelected, onPress}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-label={profile.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accentText' : 'secondaryText'}
      />
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={1}>
          {profile.name}
        </AppText>
        <AppText variant="label" color="secondaryText" numberOfLines={1}>
          {`${formatMode(profile.mode)} · ${formatAddress(profile.outbound)}`}
        </AppText>
      </View>
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      backgroundColor: colors.input,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
    },
    selected: {borderColor: colors.accentText},
    texts: {flex: 1},
  });
