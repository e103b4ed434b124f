import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../assets/styles/layout';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A tappable row of a menu or a settings card. */
export const ListRow = ({
  icon,
  label,
  description,
  isDestructive,
  hasChevron,
  disabled,
  onPress,
}) => (
  <Touchable
    aria-label={label}
    accessibilityHint={description}
    disabled={disabled}
    onPress={() => onPress()}
    style={styles.row}>
    <Icon name={icon} color={isDestructive ? 'error' : 'secondaryText'} />
    <View style={styles.texts}>
      <AppText variant="bodyBold" color={isDestructive ? 'error' : 'text'}>
        {label}
      </AppText>
      {description && (
        <AppText variant="label" color="secondaryText">
          {description}
        </AppText>
      )}
    </View>
    {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
