import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAuth} from '../../hooks/useAuth';
import {useNow} from '../../hooks/useNow';
import {getAccountErrorText} from '../../messages/accountMessages';
import {Button} from '../Button';
import {InlineMessage} from '../InlineMessage';

const RESEND_DELAY_SEC = 30;

export const ResendCodeButton = ({email, onCodeSent}) => {
  const {api} = useAuth();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const elapsedMs = Math.max(0, useNow('second') - sentAtMs);
  const remainingSec = RESEND_DELAY_SEC - Math.floor(elapsedMs / 1000);

  const resendCode = useAsyncAction(async () => {
    await api.requestCode(email);
    setSentAtMs(Date.now());
    onCodeSent();
  });

  if (remainingSec > 0) {
    return (
      <Button
        label={`Resend in ${remainingSec} s`}
        variant="plain"
        disabled
        style={styles.countdown}
      />
    );
  }
  return (
    <>
      <Button
        label={resendCode.isPending ? 'Sending…' : 'Resend code'}
        variant="link"
        isLoading={resendCode.isPending}
        onPress={resendCode.run}
      />
      <InlineMessage message={resendCode.error && getAccountErrorText(resendCode.error)} />
    </>
  );
};

const styles = StyleSheet.create({
  countdown: {opacity: 1},
});
