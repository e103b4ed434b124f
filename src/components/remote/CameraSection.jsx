import {CAMERA_POSITIONS, FOCUS_MODES} from '../../live/cameraState';
import {getNewestCommand} from '../../sessions/host/createCommandSender';
import {ExposureControl} from '../camera/ExposureControl';
import {UnsupportedControl} from '../camera/UnsupportedControl';
import {WhiteBalanceControl} from '../camera/WhiteBalanceControl';
import {ZoomControl} from '../camera/ZoomControl';
import {Card} from '../Card';
import {SectionHeader} from '../SectionHeader';
import {CommandField} from './CommandField';
import {CommandStatus} from './CommandStatus';
import {FocusGrid} from './FocusGrid';
import {RemoteChoice} from './RemoteChoice';

const TORCH_VALUES = [false, true];

/** Wraps `Control`, one of the Live screen's camera controls. */
const CameraControl = ({Control, remote, command, ...controlProps}) => (
  <CommandField command={command}>
    <Control
      capabilities={remote.state.capabilities}
      accessory={<CommandStatus command={command} />}
      disabled={remote.disabled}
      {...controlProps}
    />
  </CommandField>
);

export const CameraSection = ({remote}) => {
  const {state, commands, sendCommand, disabled} = remote;
  const {camera, capabilities} = state;
  const getSliderProps = field => ({
    remote,
    command: commands[field],
    value: camera[field],
    onChange: value => sendCommand(field, value),
  });

  return (
    <>
      <SectionHeader title="Camera" />
      <Card>
        <RemoteChoice
          remote={remote}
          field="position"
          values={CAMERA_POSITIONS}
          value={camera.position}
        />
        <CameraControl Control={ZoomControl} {...getSliderProps('zoomFactor')} />
        <CameraControl Control={ExposureControl} {...getSliderProps('exposureBias')} />
        <CameraControl
          Control={WhiteBalanceControl}
          remote={remote}
          command={getNewestCommand(commands, ['wbMode', 'wbKelvin'])}
          value={camera}
          onChange={sendCommand}
        />
        {capabilities.supportsFocus ? (
          <>
            <RemoteChoice
              remote={remote}
              field="focusMode"
              values={FOCUS_MODES}
              value={camera.focusMode}
            />
            <CommandField label="Focus point" command={commands.focusPoint}>
              <FocusGrid
                value={camera.focusPoint}
                disabled={disabled}
                onChange={point => sendCommand('focusPoint', point)}
              />
            </CommandField>
          </>
        ) : (
          <UnsupportedControl label="Focus" />
        )}
        {capabilities.hasTorch ? (
          <RemoteChoice
            remote={remote}
            field="isTorchEnabled"
            values={TORCH_VALUES}
            value={camera.isTorchEnabled}
          />
        ) : (
          <UnsupportedControl label="Torch" />
        )}
      </Card>
    </>
  );
};
