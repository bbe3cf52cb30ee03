.bars {
  display: flex;
  height: 72px;
  border-bottom: var(--hairline);
  color: var(--accent);
  &[data-series='failed'] {
    color: var(--danger);
  }
  > * {
    display: grid;
    flex: 1;
    align-items: end;
    padding-inline: min(3px, 0.4%);
    &:hover {
      background: var(--subtle);
    }
    > * {
      border-radius: 3px 3px 0 0;
      background: currentColor;
    }
  }
}
