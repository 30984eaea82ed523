.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #dce5de;
  color: #0b1d2a;
  font:
    14px system-ui,
    sans-serif;
}
.phone {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 28px;
  background: #fff;
  box-shadow: 0 12px 40px rgb(11 29 42 / 18%);
}
.panel {
  display: grid;
  gap: 10px;
  width: 260px;
  max-height: calc(100vh - 72px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 18px;
  background: #fff;
}
.panel h1,
.panel p {
  margin: 0;
}
.panel h1 {
  font-size: 18px;
}
.panel label {
  display: grid;
  gap: 3px;
  color: #5f6368;
}
.panel select,
.panel button {
  width: 100%;
  height: 34px;
  padding: 0 8px;
  border: 1px solid #8a9099;
  border-radius: 8px;
  background: #fff;
  color: #0b1d2a;
  font: inherit;
}
.panel .buttons {
  display: flex;
  gap: 8px;
  margin: 4px 0;
}
.panel output {
  color: #0b1d2a;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.panel output.dialled {
  color: #1b7d2c;
  font-size: 28px;
  font-weight: 800;
}
