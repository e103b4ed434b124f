import {SegmentedControl} from '../components/SegmentedControl';
import {TextField} from '../components/TextField';

const LATENCY_PRESETS = [
  {label: 'Studio', value: 120},
  {label: 'Interview', value: 500},
  {label: 'Cellular', value: 2000},
];

export const LatencyFields = ({form, path, accessibleName = 'Latency'}) => {
  const {value, onChange} = form.getChoiceProps(path);
  return (
    <>
      <TextField
        label="Latency"
        aria-label={accessibleName}
        unit="ms"
        inputMode="numeric"
        {...form.getTextProps(path)}
      />
      <SegmentedControl
        label={`${accessibleName} preset`}
        options={LATENCY_PRESETS}
        value={Number(value)}
        onChange={onChange}
      />
    </>
  );
};
