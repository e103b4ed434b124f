/** The screens that hold the camera and the microphone. */
export const LIVE_ROUTE_NAMES = ['Live', 'GuestLive'];
