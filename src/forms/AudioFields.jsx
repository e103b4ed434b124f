import {FieldRow} from '../components/FieldRow';
import {PickerField} from '../components/PickerField';
import {AUDIO_BITRATES_KBPS, SAMPLE_RATES} from '../profiles/profileOptions';
import {buildOptions, formatKbps} from '../utils/format';

const SAMPLE_RATE_OPTIONS = buildOptions(SAMPLE_RATES, sampleRate => `${sampleRate / 1000} kHz`);
const BITRATE_OPTIONS = buildOptions(AUDIO_BITRATES_KBPS, formatKbps);

export const AudioFields = ({form}) => (
  <FieldRow>
    <PickerField
      label="Sample rate"
      options={SAMPLE_RATE_OPTIONS}
      {...form.getChoiceProps('audio.sampleRate')}
    />
    <PickerField
      label="Audio bitrate"
      options={BITRATE_OPTIONS}
      {...form.getChoiceProps('audio.bitrateKbps')}
    />
  </FieldRow>
);
