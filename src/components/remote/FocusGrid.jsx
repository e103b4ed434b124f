import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing} from '../../../assets/styles/layout';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

const ROW_NAMES = ['Top', 'Middle', 'Bottom'];
const COLUMN_NAMES = ['left', 'centre', 'right'];
const GRID_SIZE = 3;

const getCellCenter = index => (index + 0.5) / GRID_SIZE;
const getCellIndex = coordinate => Math.min(Math.floor(coordinate * GRID_SIZE), GRID_SIZE - 1);

/** The guest's picture as 3×3 cells. `value` is a focus point with coordinates of 0–1, or null. */
export const FocusGrid = ({value, disabled, onChange}) => {
  const styles = useThemedStyles(createStyles);

  const renderCell = (rowIndex, columnIndex) => {
    const isSelected =
      Boolean(value) && getCellIndex(value.y) === rowIndex && getCellIndex(value.x) === columnIndex;
    return (
      <Touchable
        key={columnIndex}
        role="radio"
        aria-label={`${ROW_NAMES[rowIndex]} ${COLUMN_NAMES[columnIndex]}`}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => onChange({x: getCellCenter(columnIndex), y: getCellCenter(rowIndex)})}
        style={[styles.cell, isSelected && styles.selected]}>
        <Icon
          name={isSelected ? 'image-filter-center-focus' : 'circle-small'}
          color={isSelected ? 'onFill' : 'secondaryText'}
        />
      </Touchable>
    );
  };

  return (
    <View role="radiogroup" aria-label="Focus point" style={styles.grid}>
      {ROW_NAMES.map((rowName, rowIndex) => (
        <View key={rowName} style={styles.row}>
          {COLUMN_NAMES.map((_, columnIndex) => renderCell(rowIndex, columnIndex))}
        </View>
      ))}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    grid: {gap: spacing.xs},
    row: {flexDirection: 'row', gap: spacing.xs},
    cell: {
      flex: 1,
      height: sizes.touchTarget,
      borderRadius: radii.tile,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.input,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selected: {borderColor: colors.accent, backgroundColor: colors.accent},
  });
