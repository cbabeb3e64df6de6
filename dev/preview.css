@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../src/assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

* {
  scrollbar-width: none;
}

/* The app's fields draw their own focus border. */
#app input,
#app textarea {
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background: #fff !important;
}

/* The picker is an invisible control over its field, and only TalkBack needs its opacity above 0. */
#app select {
  opacity: 0;
}

/* A phone keeps the layout of a covered screen. Without it, a list measures its rows as empty and renders all of them. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

html {
  height: 100%;
  display: grid;
  place-items: center;
  background: #dadfea;
  overflow: hidden;
}

/* The body is the phone. Its transform keeps fixed-position modals inside the frame. */
body {
  --safe-top: 44px;
  --safe-bottom: 24px;
  width: 100vw;
  height: 100vh;
  margin: 0;
  transform: translateZ(0);
  font-family: Inter-Regular, sans-serif;
}

/* react-native-safe-area-context measures the insets on a hidden element with this padding. */
body > div[style*='safe-area-inset'] {
  padding: var(--safe-top) 0 var(--safe-bottom) !important;
}

#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}

#controls {
  display: none;
}

@media (min-width: 700px) {
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 8px solid #14161d;
    border-radius: 48px;
    overflow: hidden;
  }
  #controls {
    display: grid;
    gap: 10px;
    inset: 24px auto auto 24px;
    width: 180px;
    padding: 16px;
    border: 0;
    border-radius: 16px;
    font-size: 13px;
  }
  #controls label {
    display: flex;
    align-items: center;
    gap: 6px;
  }
  #controls button {
    padding: 8px;
    font: inherit;
  }
}

.dialog-scrim {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 50%);
}

.dialog {
  box-sizing: border-box;
  width: min(320px, 100% - 32px);
  max-height: 90%;
  padding: 20px 20px 8px;
  overflow: auto;
  overflow-wrap: anywhere;
  border-radius: 24px;
  background: Canvas;
  color: CanvasText;
}
.dialog h2 {
  margin: 0;
  font: 18px Inter-SemiBold;
}
.dialog p {
  margin: 10px 0;
  font-size: 14px;
  white-space: pre-line;
}
.dialog footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
}
.dialog button {
  min-height: 44px;
  padding: 0 10px;
  border: 0;
  background: none;
  color: LinkText;
  font: 14px Inter-SemiBold;
}
.dialog button.destructive {
  color: color-mix(in srgb, #e5202e 75%, CanvasText);
}

.date-input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
}
