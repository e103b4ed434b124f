import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/styles/layout';
import {getCommandFailureText} from '../../messages/commandMessages';
import {AppText} from '../AppText';
import {ControlHeader} from '../camera/ControlHeader';
import {CommandStatus} from './CommandStatus';

/**
 * Frames a control with its latest `command`: the status above, and the reason for a failure below.
 * Omit `label` for a control that has a header of its own.
 */
export const CommandField = ({label, command, children}) => {
  const failureText = command && getCommandFailureText(command);
  return (
    <View>
      {label && (
        <ControlHeader label={label}>
          <CommandStatus command={command} />
        </ControlHeader>
      )}
      {children}
      {failureText && (
        <AppText variant="label" color="error" style={children && styles.failure}>
          {failureText}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  failure: {marginTop: spacing.xs},
});
