.workbench {
  display: flex;
  flex: 1;
  min-width: 0;
  background: #dde4f0;
  color: #252b33;
  font:
    14px/20px NotoSans-Regular,
    sans-serif;
}
.stage {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-width: 0;
  padding: 20px;
  overflow: clip;
}
.stage iframe {
  flex: none;
  border: 1px solid #a9b7cc;
  border-radius: 24px;
  background: #fff;
}
.panel {
  width: 300px;
  padding: 16px 20px 16px 0;
  overflow-y: auto;
}
.panel h1 {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 0;
  font: 21px/32px Bitter-SemiBold;
}
.panel h1 img {
  width: 32px;
  height: 32px;
}
.panel h2 {
  margin: 0;
  padding: 8px 12px;
  background: #e8f0fa;
  font: 16px/22px Bitter-SemiBold;
}
.panel section {
  margin-top: 12px;
  overflow: hidden;
  border-radius: 12px;
  background: #fff;
}
.panel small,
.code-pop-up small {
  display: block;
  color: #535e6c;
  font: 13px/18px NotoSans-Regular;
}
.panel p {
  margin: 0;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.panel section > p {
  padding: 8px 12px;
  color: #535e6c;
}
.panel article {
  padding: 8px 12px;
  border-top: 1px solid #d8e1ee;
}
.panel b {
  font: 14px NotoSans-SemiBold;
}
.panel a {
  color: #b03c0b;
}
.panel label,
.panel .login {
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  width: 100%;
  min-height: 30px;
  padding: 2px 12px;
}
.panel select {
  width: 180px;
  padding: 1px 4px;
  border: 1px solid #a9b7cc;
  border-radius: 6px;
  background: #fff;
  font: inherit;
}
.panel input {
  width: 18px;
  height: 18px;
  accent-color: #c8450f;
}
.panel button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel button:hover {
  background: #fff0e7;
}
.panel article button {
  margin-top: 6px;
  padding: 6px 12px;
  border: 1px solid #c8450f;
  border-radius: 8px;
  color: #b03c0b;
  font-family: NotoSans-SemiBold;
}
.code-pop-up {
  position: fixed;
  inset: auto 12px 12px;
  padding: 12px 16px;
  border: 1px solid #d8e1ee;
  border-radius: 12px;
  background: #fff;
  box-shadow: 0 3px 8px #252b3340;
  color: #252b33;
  font: 15px/21px NotoSans-Regular;
  text-align: left;
  cursor: pointer;
}
