import {parseEmail} from '../account/parseEmail';
import {useAuth} from '../hooks/useAuth';
import {CodedError} from '../utils/CodedError';
import {SingleFieldForm} from './SingleFieldForm';

export const EmailForm = ({onCodeSent}) => {
  const {api} = useAuth();

  const sendCode = async text => {
    const email = parseEmail(text);
    if (!email) {
      throw new CodedError('INVALID_EMAIL', 'text must contain one e-mail address');
    }
    await api.requestCode(email);
    onCodeSent(email);
  };

  return (
    <SingleFieldForm
      label="E-mail"
      icon="email-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      returnKeyType="send"
      submitLabel="Send code"
      pendingLabel="Sending…"
      onSubmit={sendCode}
    />
  );
};
