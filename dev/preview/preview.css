@font-face {
  font-family: Bitter-Bold;
  src: url('../../assets/fonts/Bitter-Bold.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: #12100e;
  color: #f4eee4;
  font:
    14px/20px Inter-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  overflow: hidden;
}
iframe {
  border: 0;
}
/* The app draws its own focus border around a text field. */
input:not([type='checkbox']),
textarea {
  outline: none;
}

.desktop {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 24px;
  padding: 16px 24px;
}
.phone {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 12px);
  border: 6px solid #3c342e;
  border-radius: 30px;
}
.controls {
  display: flex;
  flex: 0 1 1100px;
  flex-direction: column;
  gap: 8px;
}
.controls iframe {
  flex: 1;
  border-radius: 16px;
}
.phone-controls {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  margin: 0;
  border: 1px solid #463d35;
  border-radius: 16px;
  accent-color: #ff8b43;
}
.phone-controls legend {
  color: #b9ac9c;
}

.login-frame {
  flex: 1;
}
.time-input {
  padding: 16px;
  border: 0;
  border-radius: 12px;
  font: 32px Bitter-Bold;
}

.heads-up,
.lock-screen {
  position: fixed;
  z-index: 10000;
  inset: 0 0 auto;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: calc(env(safe-area-inset-top) + 8px) 8px 0;
}
.lock-screen {
  bottom: 0;
  overflow-y: auto;
  background: #0b0d12;
  text-align: center;
}
.notification {
  position: relative;
  padding: 4px;
  border-radius: 20px;
  background: #f6f3ee;
  box-shadow: 0 6px 24px #0008;
  text-align: left;
}
.notification button {
  padding: 8px 12px;
  border: 0;
  background: none;
  color: #231e1a;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.notification button:first-child {
  display: grid;
  width: 100%;
  overflow-wrap: anywhere;
}
.notification strong,
.notification .action {
  font-family: Inter-SemiBold, sans-serif;
  font-weight: normal;
}
.notification .action {
  color: #a5440a;
}
.notification .dismiss {
  position: absolute;
  top: 4px;
  right: 4px;
}
