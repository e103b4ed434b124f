import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/styles/layout';
import {BrandGlow} from '../components/account/BrandGlow';
import {ServerLink} from '../components/account/ServerLink';
import {AppText} from '../components/AppText';
import {Banner} from '../components/Banner';
import {Button} from '../components/Button';
import {Logo} from '../components/Logo';
import {Screen} from '../components/Screen';
import {EmailForm} from '../forms/EmailForm';
import {useAuth} from '../hooks/useAuth';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import {ServerSheet} from '../modals/ServerSheet';

export const SignInScreen = ({navigation}) => {
  const {serverUrl, isTokenRevoked} = useAuth();
  const [isServerSheetVisible, setIsServerSheetVisible] = useState(false);
  const logoSize = useIsShortWindow() ? 52 : 84;
  const openServerSheet = () => setIsServerSheetVisible(true);

  const openCodeScreen = email => {
    // The user may have opened Join during the request.
    if (navigation.isFocused()) {
      navigation.navigate('SignInCode', {email});
    }
  };

  return (
    <Screen background={<BrandGlow />}>
      <View style={styles.brand}>
        <Logo size={logoSize} />
        <AppText role="heading" variant="display">
          Cueline
        </AppText>
        <AppText color="secondaryText" isCentered>
          Live video between you and the studio.
        </AppText>
      </View>
      {isTokenRevoked && (
        <Banner
          tone="warning"
          title="You were signed out"
          message="Sign in again. Your profiles are still here."
        />
      )}
      {serverUrl ? (
        <EmailForm onCodeSent={openCodeScreen} />
      ) : (
        <Button label="Choose your server" variant="primary" onPress={openServerSheet} />
      )}
      <AppText variant="label" color="secondaryText" isCentered>
        Invited to a broadcast?
      </AppText>
      <Button
        label="Join as guest"
        icon="qrcode-scan"
        onPress={() => navigation.navigate('Join')}
      />
      {serverUrl && <ServerLink serverUrl={serverUrl} onPress={openServerSheet} />}
      <ServerSheet
        isVisible={isServerSheetVisible}
        onClose={() => setIsServerSheetVisible(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
