import {BackHandler, Share} from 'react-native';

/** Supplies the React Native APIs that report an error in a desktop browser. */
export function installPlatformStandIns({clipboard}) {
  // react-native-modal subscribes to Android's back button. Escape closes a modal in its place.
  BackHandler.addEventListener = () => ({remove() {}});

  Share.share = async ({message, url}) => {
    clipboard.setText(message ?? url);
    return {action: Share.sharedAction};
  };
}
