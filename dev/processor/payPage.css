body {
  margin: 0;
  background: #e4e9f0;
  color: #1b2433;
  font:
    16px/24px system-ui,
    sans-serif;
}
main {
  display: flex;
  flex-direction: column;
  max-width: 420px;
  min-height: 100dvh;
  margin: auto;
  background: #fff;
}
header {
  display: grid;
  justify-items: center;
  padding: 24px 16px 32px;
  background: #16325c;
  color: #fff;
}
mark {
  margin-bottom: 24px;
  padding: 2px 12px;
  border-radius: 16px;
  background: #ffebb5;
  color: #7a5200;
  font-size: 13px;
  font-weight: 600;
}
h1 {
  margin: 4px 0 0;
  font-size: 44px;
  line-height: 52px;
}
[role='alert'] {
  margin: 16px 16px 0;
  padding: 12px;
  border-radius: 8px;
  background: #fdecee;
  color: #b3222f;
}
fieldset {
  margin: 20px 16px;
  padding: 0;
  border: 0;
}
legend {
  font-weight: 600;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: 8px;
  padding: 10px 16px;
  border: 1px solid #d8e1ee;
  border-radius: 12px;
}
label:has(:checked) {
  border-color: #1f5a96;
  background: #eef4fd;
}
small {
  display: block;
  color: #535e6c;
}
input {
  width: 20px;
  height: 20px;
  accent-color: #1f5a96;
}
form {
  display: grid;
  grid-template-columns: 1fr 2fr;
  gap: 8px;
  margin-top: auto;
  padding: 16px;
  border-top: 1px solid #d8e1ee;
}
button {
  min-height: 52px;
  border: 0;
  border-radius: 8px;
  background: #1f5a96;
  color: #fff;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.quiet {
  border: 1px solid #778496;
  background: none;
  color: inherit;
}
