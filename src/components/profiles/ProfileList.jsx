import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useProfiles} from '../../hooks/useProfiles';
import {useToast} from '../../hooks/useToast';
import {DeleteProfileSheet} from '../../modals/DeleteProfileSheet';
import {MenuSheet} from '../../modals/MenuSheet';
import {screenContentStyle} from '../Screen';
import {ProfileListBanners} from './ProfileListBanners';
import {ProfileRow} from './ProfileRow';
import {SwipeRow} from './SwipeRow';

export const ProfileList = ({emptyState, onOpen, onEdit}) => {
  const {profiles, repository} = useProfiles();
  const showToast = useToast();
  // The selection outlives its sheet, whose closing animation still shows the name.
  const [selectedProfile, setSelectedProfile] = useState(null);
  const [visibleSheet, setVisibleSheet] = useState(null);

  const openSheet = (sheet, profile) => {
    setSelectedProfile(profile);
    setVisibleSheet(sheet);
  };
  const closeSheet = () => setVisibleSheet(null);

  const duplication = useAsyncAction(profile =>
    repository.duplicateProfile(profile.id).then(
      copy => showToast({tone: 'success', message: `Added “${copy.name}”`}),
      () => showToast({tone: 'error', message: 'Couldn’t duplicate the profile. Try again.'}),
    ),
  );

  const getActions = profile => [
    {label: 'Edit', icon: 'pencil', onPress: () => onEdit(profile)},
    {label: 'Duplicate', icon: 'content-copy', onPress: () => duplication.run(profile)},
    {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onPress: () => openSheet('delete', profile),
    },
  ];

  const renderProfile = ({item: profile}) => (
    <SwipeRow actions={getActions(profile)}>
      <ProfileRow
        profile={profile}
        onPress={() => onOpen(profile)}
        onMenuPress={() => openSheet('menu', profile)}
      />
    </SwipeRow>
  );

  return (
    <>
      <FlatList
        data={profiles}
        renderItem={renderProfile}
        ListHeaderComponent={ProfileListBanners}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.content}
      />
      {selectedProfile && (
        <>
          <MenuSheet
            isVisible={visibleSheet === 'menu'}
            title={selectedProfile.name}
            items={getActions(selectedProfile)}
            onClose={closeSheet}
          />
          <DeleteProfileSheet
            isVisible={visibleSheet === 'delete'}
            profile={selectedProfile}
            onClose={closeSheet}
          />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // Rows carry their own gutter, so that a swiped row slides to the edge of the screen.
  content: {...screenContentStyle, gap: 0, paddingHorizontal: 0, paddingBottom: spacing.xs},
});
