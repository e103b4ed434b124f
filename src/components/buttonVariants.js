/** The theme tokens of each button variant. `primary` also draws the gradient. */
export const BUTTON_VARIANTS = {
  primary: {contentColor: 'onFill'},
  secondary: {contentColor: 'text', fillColor: 'secondaryButton'},
  accent: {contentColor: 'onFill', fillColor: 'accent'},
  live: {contentColor: 'onFill', fillColor: 'live'},
  danger: {contentColor: 'onFill', fillColor: 'danger'},
  overlay: {contentColor: 'onFill', fillColor: 'overlay'},
  link: {contentColor: 'accentText'},
  plain: {contentColor: 'secondaryText'},
};

export function getButtonSurfaceStyle(variant, colors) {
  const backgroundColor = colors[BUTTON_VARIANTS[variant].fillColor];
  // The light theme's secondary fill is too close to its background to show an edge.
  return variant === 'secondary'
    ? {backgroundColor, borderWidth: 1, borderColor: colors.border}
    : {backgroundColor};
}
