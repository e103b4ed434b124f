import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {fonts} from '../../assets/styles/typography';
import {useTheme} from '../hooks/useTheme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {BottomSheet} from '../modals/BottomSheet';
import {AppText} from './AppText';
import {Button} from './Button';
import {createFieldStyles} from './fieldStyles';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** Maps a change by index, because the picker can report a number as a string. */
const OptionPicker = ({label, options, value, onChange, ...pickerProps}) => (
  <Picker
    accessibilityLabel={label}
    prompt={label}
    selectedValue={value}
    onValueChange={(_, index) => onChange(options[index].value)}
    {...pickerProps}>
    {options.map(option => (
      <Picker.Item key={option.value} label={option.label} value={option.value} />
    ))}
  </Picker>
);

/** The iOS picker is a wheel, so the field opens it in a sheet. */
const WheelPicker = ({valueLabel, children, ...pickerProps}) => {
  const {colors} = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label={pickerProps.label}
        aria-valuetext={valueLabel}
        onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      <BottomSheet isVisible={isOpen} title={pickerProps.label} onClose={closeSheet}>
        <OptionPicker
          {...pickerProps}
          itemStyle={{color: colors.text, fontFamily: fonts.regular}}
        />
        <Button label="Done" onPress={closeSheet} />
      </BottomSheet>
    </>
  );
};

/** The Android picker opens its own dialog, so it lies transparent over the field. */
const DialogPicker = ({label, options, value, onChange, children}) => (
  <View>
    <View aria-hidden>{children}</View>
    <OptionPicker
      label={label}
      options={options}
      value={value}
      onChange={onChange}
      style={styles.transparentPicker}
    />
  </View>
);

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

export const PickerField = ({style, ...pickerProps}) => {
  const fieldStyles = useThemedStyles(createFieldStyles);
  const {label, options, value} = pickerProps;
  const valueLabel = options.find(option => option.value === value).label;
  return (
    <View style={[fieldStyles.field, style]}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <PlatformPicker valueLabel={valueLabel} {...pickerProps}>
        <View style={[fieldStyles.box, styles.box]}>
          <AppText numberOfLines={1} isCompact style={styles.value}>
            {valueLabel}
          </AppText>
          <Icon name="chevron-down" size={20} color="secondaryText" />
        </View>
      </PlatformPicker>
    </View>
  );
};

const styles = StyleSheet.create({
  box: {gap: 0, paddingRight: 10},
  value: {flex: 1},
  // TalkBack skips a view whose opacity is 0.
  transparentPicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.001,
  },
});
