import {AppText} from '../AppText';
import {ControlHeader} from './ControlHeader';

export const UnsupportedControl = ({label}) => (
  <ControlHeader label={label}>
    <AppText variant="label" color="secondaryText">
      Not on this camera
    </AppText>
  </ControlHeader>
);
