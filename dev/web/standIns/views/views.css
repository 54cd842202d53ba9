.stand-in-fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  overflow: clip;
  border: 0;
  border-radius: inherit;
  object-fit: cover;

  &.mirrored {
    scale: -1 1;
  }
}

.stand-in-map {
  .streets {
    background: #e8eef6;
    stroke-linejoin: round;
  }
  .lane {
    fill: none;
    stroke: white;
    stroke-width: 4;
    stroke-linecap: square;
  }
  .road-edge {
    fill: none;
    stroke: #f3c3a2;
    stroke-width: 9;
  }
  .road {
    fill: none;
    stroke: #fff0e7;
    stroke-width: 7;
  }
  .park {
    fill: #cfe9d8;
    stroke: #cfe9d8;
    stroke-width: 8;
  }
  .water {
    fill: #c6d9f1;
  }

  .pin {
    position: absolute;
    left: var(--x);
    display: grid;
    place-items: end center;
    width: 48px;
    height: 48px;
    padding: 0;
    border: 0;
    background: none;
    translate: -50% -100%;
    cursor: pointer;

    svg {
      width: 28px;
      fill: #1f5a96;
      stroke: white;
      stroke-width: 2;
      stroke-linecap: round;
    }

    /* Shifted by the pin's own share of the width, so that it never leaves the map. */
    span {
      position: absolute;
      bottom: 100%;
      left: 50%;
      max-width: 220px;
      padding: 4px 8px;
      overflow: hidden;
      border-radius: 8px;
      background: #252b33;
      color: white;
      font:
        13px/18px NotoSans-SemiBold,
        NotoSansDevanagari-SemiBold,
        sans-serif;
      text-overflow: ellipsis;
      white-space: nowrap;
      translate: calc(-1 * var(--x));
    }
  }

  .pin[aria-pressed='true'] {
    z-index: 1;

    svg {
      width: 38px;
      fill: #c8450f;
    }
  }
}
