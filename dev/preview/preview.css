@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000009;
  color-scheme: dark;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
  font-synthesis: none;
}
input,
textarea {
  field-sizing: content;
  outline: none;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 64px);
  margin: auto;
  border: 8px solid #1c1b24;
  border-radius: 32px;
  box-shadow: 0 0 160px #2a0a55;
}
