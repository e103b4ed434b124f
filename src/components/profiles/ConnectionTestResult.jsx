import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useConnectionTest} from '../../hooks/useConnectionTest';
import {useTheme} from '../../hooks/useTheme';
import {getStreamErrorText} from '../../messages/streamMessages';
import {formatAddress} from '../../utils/format';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {TONES} from '../tones';

function describeResult(endpoint, result) {
  if (!result) {
    return {title: 'Testing…', message: formatAddress(endpoint)};
  }
  if (result.errorCode) {
    return {tone: TONES.error, ...getStreamErrorText(result.errorCode, {endpoint})};
  }
  return endpoint.callMode === 'listener'
    ? {tone: TONES.success, title: 'Ready to listen', message: `Port ${endpoint.port} is free.`}
    : {
        tone: TONES.success,
        title: 'Connected',
        message: `${formatAddress(endpoint)} answered. The agreed latency is ${result.latencyMs} ms.`,
      };
}

export const ConnectionTestResult = ({label, endpoint}) => {
  const {colors} = useTheme();
  const {tone, title, message} = describeResult(endpoint, useConnectionTest(endpoint));
  useAnnouncement(tone ? `${label}: ${title}` : null);
  return (
    <Card accessible aria-live="polite" style={[styles.card, {backgroundColor: colors.input}]}>
      {tone ? (
        <Icon name={tone.icon} color={tone.color} size={26} />
      ) : (
        <ActivityIndicator color={colors.accentText} style={styles.spinner} />
      )}
      <View style={styles.texts}>
        <AppText variant="overline" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="label" color="secondaryText">
          {message}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  spinner: {width: 26},
  texts: {flex: 1},
});
