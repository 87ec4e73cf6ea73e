html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* Replaces the system font of react-native-web. Icons set their font inline, which wins. */
body,
body [class*='css-'] {
  font-family: Roboto, 'Noto Sans Malayalam', 'Noto Sans Tamil', sans-serif;
}

/* A phone draws no permanent scroll bars and no focus ring around a text field. */
body [class*='css-'] {
  scrollbar-width: none;
}

:is(input, textarea)[class*='css-'] {
  outline: none;
}

#app {
  display: flex;
  height: 100%;
}

.wide-layout {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: var(--page-background);
}

.wide-layout :is(#app, #panel) {
  height: min(844px, 100% - 48px);
}

.wide-layout #panel {
  width: min(760px, 100% - 480px);
}

.wide-layout iframe {
  width: 390px;
  border: 0;
  border-radius: 20px;
  background: #fff;
  box-shadow:
    0 0 0 8px #1b1e23,
    0 16px 48px #0006;
}
