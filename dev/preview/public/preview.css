@font-face {
  font-family: Inter-Regular;
  src: url('/bundled/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('/bundled/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('/bundled/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('/bundled/fonts/Inter-Bold.ttf');
}

/* Devices fall back to their system font for Chinese; a desktop browser may have none. */
@font-face {
  font-family: Inter-Regular;
  src: url('/bundled/fonts/NotoSansSC-Regular.ttf');
  unicode-range: U+2E80-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Inter-Medium;
  src: url('/bundled/fonts/NotoSansSC-Regular.ttf');
  unicode-range: U+2E80-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('/bundled/fonts/NotoSansSC-Regular.ttf');
  unicode-range: U+2E80-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Inter-Bold;
  src: url('/bundled/fonts/NotoSansSC-Regular.ttf');
  unicode-range: U+2E80-9FFF, U+FF00-FFEF;
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

input,
textarea {
  outline: none;
}

svg {
  flex-shrink: 0;
}
