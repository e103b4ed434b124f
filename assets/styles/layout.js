export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};
export const radii = {tag: 8, tile: 12, card: 16, sheet: 24, pill: 999};
export const sizes = {touchTarget: 44, input: 48, button: 50, maxContentWidth: 560};
export const opacities = {pressed: 0.7, disabled: 0.45};
