import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {SrtLinkForm} from '../../forms/SrtLinkForm';
import {useProfiles} from '../../hooks/useProfiles';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {IconTile} from '../IconTile';
import {ProfileSummary} from '../profiles/ProfileSummary';
import {Screen} from '../Screen';
import {SectionHeader} from '../SectionHeader';
import {SkeletonList} from '../SkeletonList';
import {Touchable} from '../Touchable';

const NoProfilesCard = () => (
  <Card style={styles.emptyCard}>
    <IconTile icon="television-play" />
    <View style={styles.texts}>
      <AppText variant="bodyBold">No Player profiles yet</AppText>
      <AppText variant="label" color="secondaryText">
        Save a feed to watch it with one tap.
      </AppText>
    </View>
  </Card>
);

export const SourcePicker = ({onPlayLink, onPlayProfile, onCreateProfile}) => {
  const {status, profiles} = useProfiles();
  const playerProfiles = profiles.filter(profile => profile.mode === 'player');

  return (
    <Screen title="Player">
      <Card>
        <SrtLinkForm submitLabel="Play" submitIcon="play" onSubmit={onPlayLink} />
      </Card>
      <SectionHeader title="Saved feeds">
        <Button label="Add feed" icon="plus" variant="link" isSmall onPress={onCreateProfile} />
      </SectionHeader>
      {status === 'loading' && <SkeletonList label="Loading saved feeds" />}
      {status === 'ready' && playerProfiles.length === 0 && <NoProfilesCard />}
      {playerProfiles.map(profile => (
        <Touchable
          key={profile.id}
          aria-label={`Play ${profile.name}`}
          onPress={() => onPlayProfile(profile.id)}>
          <Card>
            <ProfileSummary profile={profile} />
          </Card>
        </Touchable>
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  emptyCard: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
