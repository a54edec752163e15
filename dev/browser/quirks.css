/* Makes react-native-web draw fonts, text fields and switches as a phone does. */

@font-face {
  font-family: Inter-Regular;
  src: url('/assets/src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('/assets/src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('/assets/src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('/assets/src/assets/fonts/Inter-Bold.ttf');
}

#phone {
  font-synthesis: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#phone * {
  scrollbar-width: none;
}

#phone input {
  min-width: 0;
  outline: none;
}

/* A Switch is a root that holds a track, a thumb and a hidden input. */
#phone div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 2px 0 !important;
    background-color: #fff !important;
    box-shadow: 0 1px 3px rgb(0 0 0 / 25%) !important;
  }

  &:has(> :checked) > div:nth-child(2) {
    left: 22px;
  }
}
