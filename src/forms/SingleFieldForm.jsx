import {useState} from 'react';
import {Button} from '../components/Button';
import {TextField} from '../components/TextField';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {getAccountErrorText} from '../messages/accountMessages';

/** One account field and its button. When `onSubmit(text)` rejects, the field shows why. */
export const SingleFieldForm = ({
  initialText = '',
  submitLabel,
  pendingLabel,
  onSubmit,
  ...fieldProps
}) => {
  const [text, setText] = useState(initialText);
  const submission = useAsyncAction(() => onSubmit(text));

  const handleChangeText = nextText => {
    setText(nextText);
    submission.clearError();
  };

  return (
    <>
      <TextField
        value={text}
        error={submission.error && getAccountErrorText(submission.error)}
        onChangeText={handleChangeText}
        onSubmitEditing={submission.run}
        {...fieldProps}
      />
      <Button
        label={submission.isPending ? pendingLabel : submitLabel}
        variant="primary"
        isLoading={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
};
