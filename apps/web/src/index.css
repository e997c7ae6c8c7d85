@import '@fontsource/inter/latin-400.css';
@import '@fontsource/inter/latin-600.css';
@import '@fontsource/inter/latin-700.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

:focus-visible {
  outline: 2px solid #007aff;
  outline-offset: -2px;
}

.skip-button {
  position: absolute;
  z-index: 1;
  padding: 14px 16px;
  font:
    600 1rem Inter,
    sans-serif;
}

.skip-button:not(:focus) {
  clip-path: inset(50%);
}

/* A recycled row is laid out by itself, without the page around it. */
[data-testid='list-cell'] {
  contain: layout style;
}

/* Keeps a control that takes the keyboard's focus clear of the floating tab bar. */
main button {
  scroll-margin-bottom: 96px;
}
