import {SliderField} from '../SliderField';
import {CommandField} from './CommandField';
import {CommandStatus} from './CommandStatus';

/** A linear 20–8000 ms track would put the common values within a few points of each other. */
const LATENCY_STOPS_MS = [
  20, 40, 60, 80, 120, 160, 200, 250, 300, 400, 500, 750, 1000, 1500, 2000, 3000, 4000, 6000, 8000,
];

export const LatencyControl = ({remote}) => {
  const {state, commands, sendCommand, disabled} = remote;
  const stopsMs = [...new Set([...LATENCY_STOPS_MS, state.latencyMs])].sort((a, b) => a - b);

  return (
    <CommandField command={commands.latencyMs}>
      <SliderField
        label="Latency"
        value={stopsMs.indexOf(state.latencyMs)}
        range={{min: 0, max: stopsMs.length - 1}}
        step={1}
        formatValue={index => `${stopsMs[index]} ms`}
        accessory={<CommandStatus command={commands.latencyMs} />}
        disabled={disabled}
        onRelease={index =>
          stopsMs[index] !== state.latencyMs && sendCommand('latencyMs', stopsMs[index])
        }
      />
    </CommandField>
  );
};
