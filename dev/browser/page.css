/* The page: the app fills a narrow window, and gets a phone frame in a wide one. */

:root {
  color-scheme: light dark;
  --text: light-dark(#111114, #f4f4f6);
  --secondary-text: light-dark(#5c5c64, #a8a8b0);
  --surface: light-dark(#fcfcfc, #1c1c1e);
  --field: light-dark(#ededf2, #323235);
  --accent: light-dark(#0761e0, #6aaeff);
}

body {
  display: flex;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#e2e4e9, #0e0e10);
  color: var(--text);
  font-family: Inter-Regular, system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  overflow: clip;
  isolation: isolate;
  background: var(--surface);
}

#loading {
  display: grid;
  gap: 8px;
  margin: auto;
  color: var(--secondary-text);
  text-align: center;
}

#loading strong {
  color: var(--text);
  font-size: 20px;
}

@media (width >= 760px) {
  body {
    --frame-margin: max(16px, round(down, (100dvh - 844px) / 2, 1px));
  }

  #phone {
    width: 390px;
    margin-block: var(--frame-margin);
    border-radius: 48px;
    box-shadow:
      0 0 0 7px #0b0b0c,
      0 0 0 9px #55555a,
      0 24px 64px rgb(0 0 0 / 30%);
  }

  /* The camera cut-out and the home indicator. */
  #phone::before,
  #phone::after {
    content: '';
    position: absolute;
    z-index: 1;
    left: 50%;
    translate: -50%;
    border-radius: 16px;
    pointer-events: none;
  }

  #phone::before {
    top: 10px;
    width: 104px;
    height: 28px;
    background: #0b0b0c;
  }

  #phone::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: rgb(128 128 134 / 70%);
  }

  /*
   * react-native-safe-area-context reads the window's insets from the padding
   * of this element, then subtracts the frame's distance from the window edge.
   */
  body > div[style*='safe-area-inset-top'] {
    padding-top: calc(var(--frame-margin) + 47px) !important;
    padding-bottom: calc(var(--frame-margin) + 34px) !important;
  }
}
