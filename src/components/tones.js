/** The icon and theme token of each kind of message. */
export const TONES = {
  info: {icon: 'information', color: 'secondaryText'},
  success: {icon: 'check-circle', color: 'success'},
  warning: {icon: 'alert', color: 'warning'},
  error: {icon: 'alert-circle', color: 'error'},
};
