import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../assets/styles/layout';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {Card} from './Card';

const ROW_OPACITIES = [1, 0.65, 0.3];

/** Stands in for a list of cards while it loads. */
export const SkeletonList = ({label}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {ROW_OPACITIES.map(opacity => (
        <Card key={opacity} style={[styles.row, {opacity}]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    list: {gap: spacing.md},
    row: {height: 96, flexDirection: 'row', alignItems: 'center'},
    tile: {
      width: 48,
      height: 48,
      borderRadius: radii.tile,
      backgroundColor: colors.secondaryButton,
    },
    lines: {flex: 1, gap: spacing.md},
    line: {
      width: '85%',
      height: 12,
      borderRadius: radii.pill,
      backgroundColor: colors.secondaryButton,
    },
    shortLine: {width: '50%'},
  });
