import {useState} from 'react';
import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {IconButton} from '../components/IconButton';
import {ProfileList} from '../components/profiles/ProfileList';
import {Screen} from '../components/Screen';
import {SkeletonList} from '../components/SkeletonList';
import {useProfiles} from '../hooks/useProfiles';
import {ImportLinkSheet} from '../modals/ImportLinkSheet';

export const ProfilesScreen = ({navigation}) => {
  const {status, profiles, repository} = useProfiles();
  const [isImportVisible, setIsImportVisible] = useState(false);

  const openImport = () => setIsImportVisible(true);
  const openEditor = params => navigation.navigate('ProfileEditor', params);
  const openProfile = ({id, mode}) =>
    navigation.navigate(mode === 'player' ? 'Player' : 'Live', {profileId: id});

  const actions = profiles.length > 0 && (
    <>
      <IconButton icon="qrcode-scan" label="Import a link or QR code" onPress={openImport} />
      <IconButton icon="plus" label="New profile" variant="primary" onPress={openEditor} />
    </>
  );

  const emptyState = (
    <EmptyState
      icon="video-wireless-outline"
      title="No profiles yet"
      message="A profile remembers where your video goes and how it should look.">
      <Button label="New profile" icon="plus" variant="primary" onPress={openEditor} />
      <Button label="Import a link or QR code" variant="link" onPress={openImport} />
    </EmptyState>
  );

  return (
    <Screen title="Profiles" actions={actions} isScrollable={status !== 'ready'}>
      {status === 'loading' && <SkeletonList label="Loading profiles" />}
      {status === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn’t load your profiles"
          message="They are still on this phone. Try again.">
          <Button label="Try again" variant="primary" onPress={repository.load} />
        </EmptyState>
      )}
      {status === 'ready' && (
        <ProfileList
          emptyState={emptyState}
          onOpen={openProfile}
          onEdit={({id}) => openEditor({profileId: id})}
        />
      )}
      <ImportLinkSheet
        isVisible={isImportVisible}
        onImport={importedEndpoint => openEditor({importedEndpoint})}
        onClose={() => setIsImportVisible(false)}
      />
    </Screen>
  );
};
