import {useEffect, useEffectEvent} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {PlaybackView} from '../components/player/PlaybackView';
import {SourcePicker} from '../components/player/SourcePicker';
import {usePlayback} from '../hooks/usePlayback';
import {useProfiles} from '../hooks/useProfiles';
import {useStore} from '../hooks/useStore';
import {useToast} from '../hooks/useToast';

const Player = ({playback, navigation, route}) => {
  const {repository} = useProfiles();
  const showToast = useToast();
  const source = useStore(playback.store, state => state.source);
  // `isFullScreen` is a route param because the tab navigator hides its bar for it.
  const {profileId, isFullScreen = false} = route.params ?? {};

  const playLink = endpoint => {
    Keyboard.dismiss();
    playback.play({name: 'SRT link', endpoint});
  };

  const playProfile = id =>
    repository.loadProfileWithPassphrases(id).then(
      ({name, inbound}) => playback.play({name, endpoint: inbound, profileId: id}),
      () => showToast({message: 'Couldn’t read this profile. Try again.', tone: 'error'}),
    );

  const editProfile = () => {
    playback.stop();
    navigation.navigate('ProfileEditor', {profileId: source.profileId});
  };

  const playRequestedProfile = useEffectEvent(() => {
    // Clearing the param lets the same profile be requested again.
    navigation.setParams({profileId: undefined});
    playProfile(profileId);
  });

  useEffect(() => {
    if (profileId) {
      playRequestedProfile();
    }
  }, [profileId]);

  useEffect(() => {
    if (isFullScreen && !source) {
      navigation.setParams({isFullScreen: false});
    }
  }, [isFullScreen, source, navigation]);

  return (
    <>
      {/* Stays mounted, so that a typed link is still there after Stop. */}
      <View style={source ? styles.hidden : styles.visible}>
        <SourcePicker
          onPlayLink={playLink}
          onPlayProfile={playProfile}
          onCreateProfile={() => navigation.navigate('ProfileEditor', {mode: 'player'})}
        />
      </View>
      {source && (
        <PlaybackView
          playback={playback}
          source={source}
          isFullScreen={isFullScreen}
          onToggleFullScreen={() => navigation.setParams({isFullScreen: !isFullScreen})}
          onEditProfile={source.profileId && editProfile}
        />
      )}
    </>
  );
};

export const PlayerScreen = props => {
  const playback = usePlayback();
  return playback && <Player playback={playback} {...props} />;
};

const styles = StyleSheet.create({
  visible: {flex: 1},
  hidden: {display: 'none'},
});
