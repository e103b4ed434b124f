@font-face {
  font-family: Lato-Regular;
  src: url('/assets/assets/fonts/Lato-Regular.ttf');
}
@font-face {
  font-family: Lato-Bold;
  src: url('/assets/assets/fonts/Lato-Bold.ttf');
}
@font-face {
  font-family: Lato-Black;
  src: url('/assets/assets/fonts/Lato-Black.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

* {
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A double tap or a drag selects no text on a phone. */
body {
  user-select: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

.viewfinder,
.player-view,
.player-view canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}
.viewfinder {
  object-fit: cover;
}
.viewfinder[data-position='front'] {
  scale: -1 1;
}
.player-view canvas {
  object-fit: contain;
}

/* Safe-area insets: a small phone has only a status bar; a large one has a cutout and a home bar. */
:root {
  --safe-area-insets: 0;
}

/* A desktop browser reports no insets, so they are set on the element that measures them. */
body > div[style*='safe-area-inset'] {
  padding: var(--safe-area-insets) !important;
}

body::before,
body::after {
  position: fixed;
  z-index: 100000;
  margin: auto;
  border-radius: 20px;
  pointer-events: none;
}
body::before {
  background: #000;
}
body::after {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  background: #888;
}

@media (orientation: portrait) {
  :root {
    --safe-area-insets: 20px 0 0;
  }
}

@media (orientation: portrait) and (min-height: 700px) {
  :root {
    --safe-area-insets: 47px 0 34px;
  }
  body::before {
    content: '';
    inset: 10px 0 auto;
    width: 110px;
    height: 30px;
  }
  body::after {
    content: '';
  }
}

@media (orientation: landscape) and (min-width: 700px) {
  :root {
    --safe-area-insets: 0 47px 21px;
  }
  body::before {
    content: '';
    inset: 0 auto 0 10px;
    width: 30px;
    height: 110px;
  }
  body::after {
    content: '';
  }
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background: #fff !important;
}
