import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAuth} from '../../hooks/useAuth';
import {DisplayNameSheet} from '../../modals/DisplayNameSheet';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {Card} from '../Card';
import {IconButton} from '../IconButton';

export const AccountCard = () => {
  const {user} = useAuth();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card style={styles.card}>
      <Avatar name={user.displayName} />
      <View style={styles.identity}>
        <AppText variant="heading" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="label" color="secondaryText">
          {user.email ?? 'Guest without an account'}
        </AppText>
      </View>
      {!user.isAnonymous && (
        <IconButton
          icon="pencil-outline"
          label="Change name"
          variant="plain"
          onPress={() => setIsEditing(true)}
        />
      )}
      <DisplayNameSheet isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  identity: {flex: 1},
});
