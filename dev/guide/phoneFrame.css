aside {
  display: none;
}

@media (width >= 800px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#f5f5f5, #1c1c1e);
  }
  /* The body is the phone: containment keeps the sheets, which are fixed to it, inside. */
  html body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin-right: 340px;
    overflow: visible;
    border-radius: 32px;
    box-shadow:
      0 0 0 6px #38383a,
      0 16px 48px #0004;
    contain: layout;
  }
  body > div:not(:empty) {
    position: absolute;
    inset: 0;
    border-radius: 32px;
    contain: paint;
  }
  aside {
    position: absolute;
    top: 16px;
    left: calc(100% + 40px);
    display: block;
    width: 300px;
    font:
      14px Inter,
      sans-serif;
  }
  aside fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin: 0 0 20px;
    padding: 8px 0 0;
    border: 0;
  }
  aside legend {
    padding: 0;
    font-weight: 600;
  }
  aside :is(label, button) {
    display: flex;
    align-items: center;
    gap: 6px;
    padding: 9px 12px;
    border: 1px solid #8884;
    border-radius: 99px;
    background: Canvas;
    font: inherit;
    cursor: pointer;
  }
  aside input {
    margin: 0;
  }
}
