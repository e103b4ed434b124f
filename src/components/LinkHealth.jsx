import {View} from 'react-native';
import {getLinkHealthText} from '../messages/streamMessages';
import {getSuggestedLatencyMs} from '../streaming/linkHealth';
import {formatBitrate} from '../utils/format';
import {AppText} from './AppText';
import {InlineMessage} from './InlineMessage';

const TONES_BY_HEALTH = {good: 'success', reduced: 'warning', lossy: 'warning', poor: 'error'};

/** One sentence on a sender's link, with its target bitrate and its negotiated latency. */
export const LinkHealth = ({telemetry, textColor, detailColor = 'secondaryText'}) => {
  if (!telemetry?.linkHealth) {
    return null;
  }
  const {linkHealth, targetBitrateKbps, latencyMs} = telemetry;
  const suggestedLatencyMs = getSuggestedLatencyMs(telemetry);
  const details = [
    targetBitrateKbps && `Target ${formatBitrate(targetBitrateKbps)}`,
    latencyMs && `Latency ${latencyMs} ms`,
    suggestedLatencyMs && `Try ${suggestedLatencyMs} ms on this network`,
  ];
  return (
    <View>
      <InlineMessage
        textColor={textColor}
        tone={TONES_BY_HEALTH[linkHealth]}
        message={getLinkHealthText(telemetry)}
        isCompact
      />
      <AppText variant="caption" color={detailColor} isCompact>
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
};
