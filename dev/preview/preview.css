@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  background: #000;
  color: #fff;
  font:
    15px/1.4 Roboto,
    sans-serif;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
}

.phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.phone * {
  scrollbar-width: none;
}

/* On a phone a covered screen keeps its layout. React Navigation takes it away in
   a browser, and a list that hears it is scrolled to the top comes back blank. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.alert {
  position: absolute;
  inset: 8px 8px auto;
  display: flex;
  border: 1px solid #6b6b6b;
  border-radius: 16px;
  background: #2b2b2b;
}

.alert button {
  min-width: 48px;
  padding: 12px;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

.alert button:first-child {
  display: grid;
  flex: 1;
  text-align: left;
  overflow-wrap: anywhere;
}

.panel {
  display: none;
}

@media (min-width: 760px) {
  body {
    background: #2b2b2b;
  }

  .phone {
    width: 390px;
    max-height: 844px;
    border-radius: 24px;
  }

  .panel {
    display: grid;
    gap: 8px;
    width: 290px;
    max-height: 100%;
    overflow: auto;
  }

  .panel h1 {
    margin: 0;
    font-size: 20px;
  }

  .panel h2 {
    margin: 12px 0 0;
    font-size: 15px;
  }

  .panel div,
  .panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }

  .panel button,
  .panel select {
    padding: 6px 10px;
    border: 1px solid #6b6b6b;
    border-radius: 8px;
    background: #1c1c1c;
    font: inherit;
  }

  .panel div button {
    flex: 1;
  }

  .panel ul {
    margin: 0;
    padding-left: 18px;
  }
}
