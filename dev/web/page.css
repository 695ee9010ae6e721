html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: #000;
}

/* Otherwise a rightward drag navigates back. A scroller starts afresh, so it needs the rule too. */
:where(html, body, div) {
  touch-action: pan-y;
}

#app {
  display: flex;
  flex-direction: column;
}

#panel {
  display: none;
}

@media (min-width: 860px) and (orientation: landscape) {
  body {
    --phone-height: min(844px, 100vh - 48px);
    background: #e9e4da;
  }

  /* The app, and the dialogs that react-native-web puts beside it. */
  #app,
  body > div:not(:empty) {
    position: fixed;
    top: 50%;
    left: calc(50% - 390px);
    width: 390px;
    height: var(--phone-height);
    overflow: hidden;
    border-radius: 32px;
    transform: translateY(-50%);
  }

  #app {
    box-shadow:
      0 0 0 10px #29254a,
      0 24px 60px #29254a55;
  }

  #panel {
    position: fixed;
    top: 50%;
    left: calc(50% + 60px);
    display: grid;
    gap: 10px;
    width: 290px;
    max-height: calc(100vh - 88px);
    padding: 20px;
    overflow: auto;
    border-radius: 20px;
    background: #fff;
    color: #29254a;
    font:
      15px Fredoka-Regular,
      sans-serif;
    transform: translateY(-50%);
  }

  #panel h2 {
    margin: 4px 0 0;
    font:
      17px Fredoka-SemiBold,
      sans-serif;
  }

  #panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  #panel :is(select, button) {
    min-width: 130px;
    padding: 7px 10px;
    border: 0;
    border-radius: 10px;
    background: #e9e6fb;
    color: #473f94;
    font: inherit;
    cursor: pointer;
  }

  #panel pre {
    height: 110px;
    margin: 0;
    overflow: auto;
    font-size: 11px;
  }
}
