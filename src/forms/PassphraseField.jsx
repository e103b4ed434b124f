import {useState} from 'react';
import {IconButton} from '../components/IconButton';
import {InlineMessage} from '../components/InlineMessage';
import {TextField} from '../components/TextField';

export const PassphraseField = ({form, endpointName, ...fieldProps}) => {
  const [isRevealed, setIsRevealed] = useState(false);
  const {passphrase, hasPassphrase: isMissing} = form.draft[endpointName];

  const changePassphrase = text => {
    form.setField(`${endpointName}.passphrase`, text);
    form.setField(`${endpointName}.hasPassphrase`, false);
  };

  return (
    <>
      <TextField
        {...fieldProps}
        placeholder={isMissing ? 'Required' : 'Optional'}
        secureTextEntry={!isRevealed}
        importantForAutofill="no"
        onChangeText={changePassphrase}
        action={
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide passphrase' : 'Show passphrase'}
            variant="plain"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        }
      />
      {isMissing && (
        <InlineMessage
          tone="warning"
          message="The saved passphrase is no longer on this phone. Enter it again."
        />
      )}
      {/^\s|\s$/.test(passphrase ?? '') && (
        <InlineMessage
          tone="warning"
          message="The passphrase starts or ends with a space, which counts."
        />
      )}
    </>
  );
};
