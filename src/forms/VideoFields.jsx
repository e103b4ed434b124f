import {FieldRow} from '../components/FieldRow';
import {InlineMessage} from '../components/InlineMessage';
import {PickerField} from '../components/PickerField';
import {SliderField} from '../components/SliderField';
import {SwitchRow} from '../components/SwitchRow';
import {
  BITRATE_CAPS_KBPS,
  BITRATE_KBPS_RANGE,
  CODECS,
  FRAME_RATES,
  KEYFRAME_INTERVALS_SEC,
  RESOLUTIONS,
} from '../profiles/profileOptions';
import {buildOptions, formatCodec, formatFps, formatKbps} from '../utils/format';

const CODEC_OPTIONS = buildOptions(CODECS, formatCodec);
const RESOLUTION_OPTIONS = buildOptions(RESOLUTIONS);
const FRAME_RATE_OPTIONS = buildOptions(FRAME_RATES, formatFps);
const KEYFRAME_OPTIONS = buildOptions(KEYFRAME_INTERVALS_SEC, seconds => `${seconds} s`);

export const VideoFields = ({form}) => {
  const {resolution, bitrateKbps} = form.draft.video;
  const capKbps = BITRATE_CAPS_KBPS[resolution];
  return (
    <>
      <FieldRow>
        <PickerField
          label="Codec"
          options={CODEC_OPTIONS}
          {...form.getChoiceProps('video.codec')}
        />
        <PickerField
          label="Resolution"
          options={RESOLUTION_OPTIONS}
          {...form.getChoiceProps('video.resolution')}
        />
      </FieldRow>
      <FieldRow>
        <PickerField
          label="Frame rate"
          options={FRAME_RATE_OPTIONS}
          {...form.getChoiceProps('video.fps')}
        />
        <PickerField
          label="Keyframe interval"
          options={KEYFRAME_OPTIONS}
          {...form.getChoiceProps('video.keyframeSec')}
        />
      </FieldRow>
      <SliderField
        label="Video bitrate"
        value={bitrateKbps}
        range={BITRATE_KBPS_RANGE}
        step={100}
        formatValue={formatKbps}
        onRelease={value => form.setField('video.bitrateKbps', value)}
      />
      {bitrateKbps > capKbps && (
        <InlineMessage
          tone="warning"
          message={`${resolution} is capped at ${formatKbps(capKbps)}, so the stream will use that.`}
        />
      )}
      <SwitchRow
        label="Adaptive bitrate"
        description="Lowers the bitrate on a weak network to keep the picture moving."
        {...form.getChoiceProps('video.isAdaptiveBitrateEnabled')}
      />
    </>
  );
};
