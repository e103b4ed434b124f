import {formatCommandValue, getCommandLabel} from '../../messages/commandMessages';
import {buildOptions} from '../../utils/format';
import {SegmentedControl} from '../SegmentedControl';
import {CommandField} from './CommandField';

/** A command field that takes one of `values`. */
export const RemoteChoice = ({remote, field, values, value}) => {
  const label = getCommandLabel(field);
  return (
    <CommandField label={label} command={remote.commands[field]}>
      <SegmentedControl
        label={label}
        options={buildOptions(values, option => formatCommandValue(field, option))}
        value={value}
        disabled={remote.disabled}
        onChange={nextValue => remote.sendCommand(field, nextValue)}
      />
    </CommandField>
  );
};
