@font-face {
  font-family: Figtree-Regular;
  src: url('../../src/assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../../src/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../src/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../../src/assets/fonts/Figtree-Bold.ttf');
}

html,
body,
#root,
.page {
  height: 100%;
  margin: 0;
}

.page,
.phone {
  display: flex;
}

.phone {
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  position: relative;
}

/* These rules give the browser a phone's behaviour. */
.phone * {
  scrollbar-width: none;
}

:where(.phone [dir]) {
  min-width: 0;
}

/* An inactive screen keeps its size. Without one, FlashList would render every row. */
.phone [aria-hidden='true'][style*='display: none'] {
  content-visibility: hidden;
  display: flex !important;
  opacity: 0;
}

.phone :is(input, textarea) {
  field-sizing: content;
  outline: none;
}

svg {
  flex-shrink: 0;
}

.wide {
  align-items: center;
  background: #e4dfd6;
  gap: 40px;
  justify-content: center;
}

.wide .phone {
  border: 10px solid #17161a;
  border-radius: 34px;
  box-shadow: 0 24px 60px #241f2b40;
  flex: none;
  height: min(844px, 100vh - 48px);
  width: 390px;
}

.panel {
  box-sizing: border-box;
  max-height: 100vh;
  overflow-y: auto;
  padding: 24px 0;
  width: 390px;
}

.panel input {
  border: 1px solid #eae5e0;
  border-radius: 12px;
  font: 15px Figtree-Regular;
  padding: 12px;
}
