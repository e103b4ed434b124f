import {StyleSheet} from 'react-native';

import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';

export const ConsentNotice = () => (
  <Card style={styles.notice}>
    <Icon name="shield-check-outline" size={24} color="accentText" />
    <AppText variant="label" color="secondaryText">
      Your producer can adjust your camera and microphone, and start or stop your stream. You can
      take back control at any time.
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  notice: {flexDirection: 'row'},
});
