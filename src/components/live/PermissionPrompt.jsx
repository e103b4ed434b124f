import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {useServices} from '../../hooks/useServices';
import {useStore} from '../../hooks/useStore';
import {getAccessStatus} from '../../live/createMediaAccess';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {EmptyState} from '../EmptyState';
import {IconTile} from '../IconTile';
import {InlineMessage} from '../InlineMessage';
import {Screen} from '../Screen';

const STATUS_MESSAGES = {
  granted: {tone: 'success', message: 'On'},
  denied: {tone: 'warning', message: 'Off'},
};

const EXPLANATION = {
  icon: 'video-wireless-outline',
  title: 'Be seen and heard',
  message: 'Cueline needs your camera and microphone. Nothing is sent until you go live.',
};

const DENIED_EXPLANATION = {
  icon: 'video-off-outline',
  title: 'Access is turned off',
  message: 'Allow the camera and microphone in your device settings.',
};

const PermissionRow = ({icon, name, purpose, status}) => (
  <View accessible style={styles.row}>
    <IconTile icon={icon} />
    <View style={styles.fill}>
      <AppText variant="bodyBold">{name}</AppText>
      <AppText variant="label" color="secondaryText">
        {purpose}
      </AppText>
    </View>
    <InlineMessage {...STATUS_MESSAGES[status]} />
  </View>
);

const SideExplanation = ({title, message}) => (
  <View style={styles.sideExplanation}>
    <AppText role="heading" variant="figure">
      {title}
    </AppText>
    <AppText color="secondaryText">{message}</AppText>
  </View>
);

export const PermissionPrompt = ({title, mediaAccess, onClose}) => {
  const {permissions} = useServices();
  const statuses = useStore(mediaAccess.store);
  const isDenied = getAccessStatus(statuses) === 'denied';
  const explanation = isDenied ? DENIED_EXPLANATION : EXPLANATION;
  const isLandscape = useIsLandscape();
  const {run, error} = useAsyncAction(() =>
    isDenied ? permissions.openSettings() : mediaAccess.requestAccess(),
  );

  const footer = (
    <>
      <Button label="Go Live" disabled />
      <Button
        label={isDenied ? 'Open device settings' : 'Continue'}
        variant="primary"
        onPress={run}
        style={styles.fill}
      />
    </>
  );

  return (
    <Screen title={title} onBack={onClose} footer={footer}>
      <View style={[styles.content, isLandscape && styles.columns]}>
        {isLandscape ? <SideExplanation {...explanation} /> : <EmptyState {...explanation} />}
        <Card style={isLandscape && styles.fill}>
          <PermissionRow
            icon="camera-outline"
            name="Camera"
            purpose="Sends your picture"
            status={statuses.camera}
          />
          <PermissionRow
            icon="microphone-outline"
            name="Microphone"
            purpose="Sends your voice"
            status={statuses.microphone}
          />
        </Card>
      </View>
      <InlineMessage message={error && 'Open the Settings app yourself and choose Cueline.'} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  content: {flexGrow: 1, gap: spacing.md},
  columns: {flexDirection: 'row', alignItems: 'center', gap: spacing.xl},
  sideExplanation: {flex: 0.9, gap: spacing.sm},
});
