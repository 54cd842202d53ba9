const open = dialog => {
  dialog.showModal();
  return () => dialog.close();
};

// React would hand these on to whichever pressable or sheet the picker was mounted in.
const keepInside = event => event.stopPropagation();

export const DatePicker = props => {
  const {
    mode = 'date',
    value,
    min,
    max,
    label,
    doneLabel,
    cancelLabel,
    onPick,
    onDismiss,
  } = props;

  const submit = event => {
    event.preventDefault();
    onPick(event.target.elements.picked.value);
  };

  return (
    <dialog
      ref={open}
      className="stand-in-dialog"
      aria-label={label}
      onCancel={onDismiss}
      onClick={keepInside}
      onKeyDown={keepInside}
    >
      <form onSubmit={submit}>
        <h2>{label}</h2>
        <input
          name="picked"
          type={mode}
          aria-label={label}
          defaultValue={value ?? ''}
          min={min}
          max={max}
          required
        />
        <div className="choices">
          <button type="button" onClick={() => onDismiss()}>
            {cancelLabel}
          </button>
          <button>{doneLabel}</button>
        </div>
      </form>
    </dialog>
  );
};
