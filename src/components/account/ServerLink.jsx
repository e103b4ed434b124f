import {StyleSheet} from 'react-native';
import {sizes} from '../../../assets/styles/layout';
import {formatServerUrl} from '../../utils/format';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

export const ServerLink = ({serverUrl, onPress}) => (
  <Touchable
    aria-label="Change server"
    aria-valuetext={formatServerUrl(serverUrl)}
    onPress={onPress}
    style={styles.link}>
    <AppText variant="label" color="secondaryText" isCentered>
      Server: {formatServerUrl(serverUrl)} ·{' '}
      <AppText variant="labelBold" color="accentText">
        Change
      </AppText>
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
