/* The colours hold until the app has started and sets its own. */
html {
  background-color: #faf7f0;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

@media (prefers-color-scheme: dark) {
  html {
    background-color: #14181f;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

:focus-visible {
  outline: 2px solid var(--focus);
}

:where(:focus-visible) {
  outline-offset: 2px;
}
