import {AccessibilityInfo} from 'react-native';
import {advanceTime} from '../../renderApp';
import {goLive} from './liveActions';

test('VoiceOver announces a lost connection', async () => {
  const {engine} = await goLive();

  engine.peer.setMode('drop');
  await advanceTime(4000);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Reconnecting',
    {queue: true},
  );
});
