import {SrtLinkForm} from '../../forms/SrtLinkForm';
import {useProfiles} from '../../hooks/useProfiles';
import {Button} from '../Button';
import {Card} from '../Card';
import {EmptyState} from '../EmptyState';
import {ProfileSummary} from '../profiles/ProfileSummary';
import {Screen} from '../Screen';
import {SectionHeader} from '../SectionHeader';
import {SkeletonList} from '../SkeletonList';
import {Touchable} from '../Touchable';

export const SourcePicker = ({onPlayLink, onPlayProfile, onCreateProfile}) => {
  const {status, profiles} = useProfiles();
  const playerProfiles = profiles.filter(profile => profile.mode === 'player');
  const addButton = (
    <Button label="Add feed" icon="plus" variant="link" isSmall onPress={onCreateProfile} />
  );

  return (
    <Screen title="Player">
      <Card>
        <SrtLinkForm submitLabel="Play" submitIcon="play" onSubmit={onPlayLink} />
      </Card>
      {status === 'loading' && <SkeletonList label="Loading saved feeds" />}
      {status === 'ready' && playerProfiles.length === 0 && (
        <EmptyState
          icon="television-play"
          title="No Player profiles yet"
          message="Save a feed to watch it with one tap.">
          {addButton}
        </EmptyState>
      )}
      {playerProfiles.length > 0 && <SectionHeader title="Saved feeds">{addButton}</SectionHeader>}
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
