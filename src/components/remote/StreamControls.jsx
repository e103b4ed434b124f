import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../../assets/styles/layout';
import {useIsDebouncing} from '../../hooks/useIsDebouncing';
import {isRunActive} from '../../live/runState';
import {getCommandLabel} from '../../messages/commandMessages';
import {getNewestCommand} from '../../sessions/host/createCommandSender';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {CommandField} from './CommandField';

const FIELDS = ['micMuted', 'isTallyEnabled', 'isStreaming'];

function getStreamAction({runState}, latestCommand) {
  if (isRunActive({state: runState})) {
    return {label: 'Stop stream', variant: 'live', value: false};
  }
  if (latestCommand?.status === 'pending' && latestCommand.value) {
    return {label: 'Cancel start', variant: 'secondary', value: false};
  }
  return {label: 'Start stream', variant: 'primary', value: true};
}

/** Mute, tally, and start or stop, which stay under the thumb while the settings scroll. */
export const StreamControls = ({remote}) => {
  const {state, commands, sendCommand, disabled} = remote;
  const {micMuted} = state.camera;
  const streamAction = getStreamAction(state, commands.isStreaming);
  const isDebouncing = useIsDebouncing(streamAction.value);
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
          label={streamAction.label}
          variant={streamAction.variant}
          disabled={disabled}
          isDebouncing={isDebouncing}
          onPress={() => sendCommand('isStreaming', streamAction.value)}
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
