.stand-in-dialog {
  box-sizing: border-box;
  width: min(320px, 100vw - 32px);
  padding: 24px;
  border: 0;
  border-radius: 20px;
  color: #252b33;
  font:
    15px/21px NotoSans-Regular,
    NotoSansDevanagari-Regular,
    sans-serif;

  &::backdrop {
    background: #1a1f2680;
  }
  form {
    display: grid;
    gap: 16px;
  }
  h2 {
    margin: 0;
    font:
      21px/26px Bitter-SemiBold,
      NotoSansDevanagari-SemiBold,
      serif;
  }
  p {
    margin: 0;
    color: #535e6c;
  }
  .choices {
    display: flex;
    gap: 8px;
  }

  input,
  button {
    min-height: 48px;
    padding: 0 12px;
    border: 1px solid #778496;
    border-radius: 8px;
    background: white;
    color: inherit;
    font: inherit;
    outline-color: #c8450f;
  }

  button {
    flex: 1;
    font:
      16px/22px NotoSans-SemiBold,
      NotoSansDevanagari-SemiBold,
      sans-serif;
    cursor: pointer;
  }

  button:last-child {
    border-color: transparent;
    background: #c8450f;
    color: white;
  }
}
