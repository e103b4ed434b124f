import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {formatAddress, formatMode, getVideoLabels} from '../../utils/format';
import {AppText} from '../AppText';
import {IconTile} from '../IconTile';
import {Tag} from '../Tag';

const MODE_ICONS = {streamer: 'access-point', duplex: 'swap-vertical', player: 'play'};
const MIN_WIDTH_WITH_ICON = 360;

/** A profile's icon, name, address and format, for any row that lists it. */
export const ProfileSummary = ({profile}) => {
  const {name, mode, outbound, inbound, video} = profile;
  const {width} = useWindowDimensions();
  const endpoint = outbound ?? inbound;
  const labels = outbound ? getVideoLabels(video) : [`${endpoint.latencyMs} ms`];
  return (
    <View style={styles.summary}>
      {width >= MIN_WIDTH_WITH_ICON && <IconTile icon={MODE_ICONS[mode]} />}
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="label" color="secondaryText" numberOfLines={2}>
          {formatMode(mode)} · {formatAddress(endpoint)}
        </AppText>
        <View style={styles.tags}>
          {labels.map(label => (
            <Tag key={label} label={label} />
          ))}
          {endpoint.callMode === 'listener' && <Tag label="Listener" />}
          {endpoint.hasPassphrase && <Tag label="AES" icon="lock" />}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs},
});
