import {
  BITRATE_CAPS_KBPS,
  BITRATE_KBPS_RANGE,
  CODECS,
  FRAME_RATES,
  RESOLUTIONS,
} from '../../profiles/profileOptions';
import {formatBitrate} from '../../utils/format';
import {Card} from '../Card';
import {SectionHeader} from '../SectionHeader';
import {SliderField} from '../SliderField';
import {CommandField} from './CommandField';
import {CommandStatus} from './CommandStatus';
import {LatencyControl} from './LatencyControl';
import {RemoteChoice} from './RemoteChoice';

const BITRATE_STEP_KBPS = 100;

export const VideoSection = ({remote}) => {
  const {state, commands, sendCommand, disabled} = remote;
  const {resolution, fps, codec, bitrateKbps} = state.effectiveVideo;

  return (
    <>
      <SectionHeader title="Video" />
      <Card>
        <RemoteChoice remote={remote} field="resolution" values={RESOLUTIONS} value={resolution} />
        <RemoteChoice remote={remote} field="fps" values={FRAME_RATES} value={fps} />
        <RemoteChoice remote={remote} field="codec" values={CODECS} value={codec} />
        <CommandField command={commands.bitrateKbps}>
          <SliderField
            // iOS clamps a new value to the previous maximum, so a new range needs a new slider.
            key={resolution}
            label="Bitrate"
            value={bitrateKbps}
            range={{min: BITRATE_KBPS_RANGE.min, max: BITRATE_CAPS_KBPS[resolution]}}
            step={BITRATE_STEP_KBPS}
            formatValue={formatBitrate}
            accessory={<CommandStatus command={commands.bitrateKbps} />}
            disabled={disabled}
            onRelease={value => sendCommand('bitrateKbps', value)}
          />
        </CommandField>
        <LatencyControl remote={remote} />
      </Card>
    </>
  );
};
