import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {useAuth} from '../../hooks/useAuth';
import {useToast} from '../../hooks/useToast';
import {getAccountErrorText} from '../../messages/accountMessages';
import {ConfirmActionSheet} from '../../modals/ConfirmActionSheet';
import {Card} from '../Card';
import {ListRow} from '../ListRow';

const MEMBER_TEXTS = {
  signOutMessage: 'Your profiles stay on this phone for the next time you sign in.',
  deleteLabel: 'Delete account and all data',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'This removes your account, profiles, passphrases, sessions and commands from this phone and the server. You can’t undo it.',
};

const GUEST_TEXTS = {
  signOutMessage: 'You’ll need an invite to join a session again.',
  deleteLabel: 'Delete my data',
  deleteTitle: 'Delete your data?',
  deleteMessage:
    'This removes your name and session history from this phone and the server. You can’t undo it.',
};

export const AccountActions = () => {
  const {account, user} = useAuth();
  const showToast = useToast();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const texts = user.isAnonymous ? GUEST_TEXTS : MEMBER_TEXTS;
  const closeSheet = () => setVisibleSheet(null);

  const deleteAccount = async () => {
    await account.deleteAccount();
    showToast({tone: 'success', message: 'All your data was deleted.'});
  };

  return (
    <>
      <Card style={styles.card}>
        <ListRow icon="logout" label="Sign out" onPress={() => setVisibleSheet('signOut')} />
        <ListRow
          icon="delete-outline"
          label={texts.deleteLabel}
          isDestructive
          onPress={() => setVisibleSheet('delete')}
        />
      </Card>
      <ConfirmActionSheet
        isVisible={visibleSheet === 'signOut'}
        title="Sign out?"
        message={texts.signOutMessage}
        confirmLabel="Sign out now"
        confirmVariant="primary"
        action={account.signOut}
        getErrorText={getAccountErrorText}
        onClose={closeSheet}
      />
      <ConfirmActionSheet
        isVisible={visibleSheet === 'delete'}
        title={texts.deleteTitle}
        message={texts.deleteMessage}
        confirmLabel="Delete everything"
        action={deleteAccount}
        getErrorText={error => `Couldn’t delete. ${getAccountErrorText(error)}`}
        onClose={closeSheet}
      />
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.sm},
});
