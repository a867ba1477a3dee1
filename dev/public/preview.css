:root {
  color-scheme: light dark;
  font:
    14px/1.4 InstrumentSans_400Regular,
    system-ui,
    sans-serif;
  color: light-dark(#1c1b19, #f2efea);
  background: light-dark(#dedad2, #242220);
}
body {
  margin: 0;
}
.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  overflow: clip;
}
.phone {
  position: relative;
  display: flex;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 40px);
  overflow: clip;
  border-radius: 46px;
  background: light-dark(#f4f2ee, #0e0d0c);
  box-shadow:
    0 0 0 8px #050505,
    0 24px 60px #0005;
}
.status-bar {
  position: absolute;
  inset: 0 0 auto;
  z-index: 1000;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 34px;
  font:
    15px InstrumentSans_600SemiBold,
    sans-serif;
  pointer-events: none;
}
.status-bar button {
  position: absolute;
  left: calc(50% - 52px);
  width: 104px;
  height: 60%;
  border: 0;
  border-radius: 20px;
  background: #050505;
  pointer-events: auto;
}
.battery {
  width: 20px;
  height: 8px;
  border-radius: 2px;
  outline: 1px solid #8e897f;
  outline-offset: 1px;
  background: currentcolor;
}
.controls {
  box-sizing: border-box;
  width: 340px;
  max-height: 100dvh;
  padding: 20px 4px;
  overflow-y: auto;
}
.controls h1,
.controls h2 {
  margin: 0 0 8px;
  font:
    13px InstrumentSans_600SemiBold,
    sans-serif;
}
.controls h1 {
  font-size: 20px;
}
.controls p {
  margin: 4px 0;
  color: light-dark(#4a4741, #c9c4ba);
}
.controls section {
  margin-top: 10px;
  padding: 12px 14px;
  border-radius: 16px;
  background: light-dark(#f4f2ee, #1a1918);
}
.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;
}
.controls button,
.controls select {
  margin: 2px 4px 2px 0;
  padding: 5px 11px;
  border: 1px solid light-dark(#d5d0c6, #3a3733);
  border-radius: 16px;
  background: light-dark(#fff, #2b2927);
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.controls button:disabled {
  opacity: 0.5;
  cursor: default;
}
.controls input {
  accent-color: #087990;
}
.date-input {
  padding: 12px;
  border: 1px solid #8e897f;
  border-radius: 12px;
  background: transparent;
  color: inherit;
  font:
    18px InstrumentSans_400Regular,
    sans-serif;
}

/* In a narrow window the app fills the viewport, and the status bar's button opens the controls. */
@media (max-width: 840px) {
  .phone {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
  .controls {
    position: fixed;
    inset: 48px 0 0;
    z-index: 2000;
    width: auto;
    padding: 20px;
    background: light-dark(#dedad2, #242220);
  }
}

/* The camera is dark in both color schemes. */
.phone:has([aria-label='Import photos']:not([aria-hidden='true'] *, [role='dialog'] *))
  .status-bar {
  color: #f2efea;
}
