import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../../assets/styles/layout';
import {isRunActive} from '../../live/runState';
import {getCommandLabel} from '../../messages/commandMessages';
import {getNewestCommand} from '../../sessions/host/createCommandSender';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {CommandField} from './CommandField';

const FIELDS = ['micMuted', 'isTallyEnabled', 'isStreaming'];

/** Mute, tally, and start or stop, which stay under the thumb while the settings scroll. */
export const StreamControls = ({remote}) => {
  const {state, commands, sendCommand, disabled} = remote;
  const {micMuted} = state.camera;
  const isStreaming = isRunActive({state: state.runState});
  const newestCommand = getNewestCommand(commands, FIELDS);
  const visibleCommands = FIELDS.map(field => commands[field]).filter(
    command => command && (command === newestCommand || command.status !== 'applied'),
  );

  return (
    <View style={styles.controls}>
      {visibleCommands.length > 0 && (
        <View style={styles.statuses}>
          {visibleCommands.map(command => (
            <CommandField
              key={command.field}
              label={getCommandLabel(command.field)}
              command={command}
            />
          ))}
        </View>
      )}
      <View style={styles.buttons}>
        <IconButton
          icon={micMuted ? 'microphone-off' : 'microphone'}
          label={micMuted ? 'Unmute guest' : 'Mute guest'}
          variant={micMuted ? 'accent' : 'secondary'}
          disabled={disabled}
          onPress={() => sendCommand('micMuted', !micMuted)}
          style={styles.mute}
        />
        <Button
          role="switch"
          aria-checked={state.isTallyEnabled}
          label="On air"
          icon={state.isTallyEnabled ? 'access-point' : undefined}
          variant={state.isTallyEnabled ? 'accent' : 'secondary'}
          disabled={disabled}
          onPress={() => sendCommand('isTallyEnabled', !state.isTallyEnabled)}
          style={styles.button}
        />
        <Button
          label={isStreaming ? 'Stop stream' : 'Start stream'}
          variant={isStreaming ? 'live' : 'primary'}
          disabled={disabled}
          onPress={() => sendCommand('isStreaming', !isStreaming)}
          style={styles.button}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {flex: 1, gap: 6},
  statuses: {marginTop: -6},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  mute: {width: sizes.button, height: sizes.button},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm},
});
