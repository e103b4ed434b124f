import {useState} from 'react';
import {ResendCodeButton} from '../components/account/ResendCodeButton';
import {parseSignInCode, SIGN_IN_CODE_LENGTH} from '../account/parseSignInCode';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {CodeInput} from '../components/CodeInput';
import {Screen} from '../components/Screen';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useAuth} from '../hooks/useAuth';
import {getAccountErrorText} from '../messages/accountMessages';

export const SignInCodeScreen = ({navigation, route}) => {
  const {email} = route.params;
  const {account} = useAuth();
  const [code, setCode] = useState('');
  const signIn = useAsyncAction(enteredCode => account.signInWithCode(email, enteredCode));

  const handleChangeText = text => {
    const digits = parseSignInCode(text, code);
    if (digits === code) {
      return;
    }
    setCode(digits);
    signIn.clearError();
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      signIn.run(digits);
    }
  };

  return (
    <Screen onBack={navigation.goBack}>
      <AppText role="heading" variant="display">
        Check your e-mail
      </AppText>
      <AppText color="secondaryText">
        Enter the code we sent to <AppText variant="bodyBold">{email}</AppText>. It works for 10
        minutes.
      </AppText>
      <CodeInput
        label="Sign-in code"
        value={code}
        length={SIGN_IN_CODE_LENGTH}
        error={signIn.error && getAccountErrorText(signIn.error)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={handleChangeText}
      />
      <Button
        label="Sign in"
        variant="primary"
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={signIn.isPending}
        onPress={() => signIn.run(code)}
      />
      <ResendCodeButton email={email} onCodeSent={() => handleChangeText('')} />
    </Screen>
  );
};
