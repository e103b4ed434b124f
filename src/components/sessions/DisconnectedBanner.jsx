import {Banner} from '../Banner';

export const DisconnectedBanner = () => (
  <Banner
    tone="warning"
    icon="cloud-off-outline"
    title="Disconnected from the server"
    message="Guests keep streaming. Control returns when this phone reconnects."
  />
);
