import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

/** Places its children side by side, with widths in the ratio of `weights`. */
export const FieldRow = ({weights = [1, 1], children}) => (
  <View style={styles.row}>
    {Children.map(children, (child, index) => (
      <View style={{flex: weights[index]}}>{child}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
});
