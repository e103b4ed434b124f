import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {KELVIN_RANGE, WHITE_BALANCE_MODES} from '../../live/cameraState';
import {SegmentedControl} from '../SegmentedControl';
import {CameraSlider} from './CameraSlider';
import {ControlHeader} from './ControlHeader';
import {KelvinTrack} from './KelvinTrack';
import {UnsupportedControl} from './UnsupportedControl';

const LABEL = 'White balance';
const MODE_LABELS = {auto: 'Auto', locked: 'Lock', manual: 'Manual'};

/** `value` is `{wbMode, wbKelvin}`, and `onChange(field, value)` names one of the two. */
export const WhiteBalanceControl = ({
  value,
  capabilities,
  onChange,
  accessory,
  isContinuous,
  disabled,
}) => {
  const {whiteBalanceModes, isKelvinApproximate} = capabilities;
  if (whiteBalanceModes.length < 2) {
    return <UnsupportedControl label={LABEL} />;
  }
  const options = WHITE_BALANCE_MODES.map(mode => ({
    value: mode,
    label: MODE_LABELS[mode],
    disabled: !whiteBalanceModes.includes(mode),
  }));

  return (
    <View>
      <ControlHeader label={LABEL}>{accessory}</ControlHeader>
      <SegmentedControl
        label={LABEL}
        options={options}
        value={value.wbMode}
        onChange={mode => onChange('wbMode', mode)}
        disabled={disabled}
      />
      {value.wbMode === 'manual' && (
        <View style={styles.temperature}>
          <CameraSlider
            label="Temperature"
            value={value.wbKelvin}
            range={KELVIN_RANGE}
            step={100}
            formatValue={kelvin => `${isKelvinApproximate ? 'About ' : ''}${kelvin} K`}
            track={<KelvinTrack />}
            isContinuous={isContinuous}
            onChange={kelvin => onChange('wbKelvin', kelvin)}
            disabled={disabled}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  temperature: {marginTop: spacing.sm},
});
