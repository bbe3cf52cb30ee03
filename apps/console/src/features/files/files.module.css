.card {
  overflow: hidden;
}

.stage {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 64px;
  background: var(--subtle);
  cursor: zoom-in;
  outline-offset: -2px !important;

  img {
    max-width: 100%;
    max-height: 420px;
    /* A transparent chart is drawn for white paper. */
    background: white;
  }
}

.text {
  max-height: calc(90dvh - 160px);
  margin: 0;
  padding: var(--mantine-spacing-md);
  overflow: auto;
  border-radius: var(--mantine-radius-md);
  background: var(--subtle);
  font: 13px/20px var(--mantine-font-family-monospace);
  white-space: pre-wrap;
  overflow-wrap: anywhere;

  span {
    display: block;
    content-visibility: auto;
    contain-intrinsic-height: auto 1000px;
  }
}
