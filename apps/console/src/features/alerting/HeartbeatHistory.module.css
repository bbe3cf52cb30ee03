.plot {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  border-bottom: var(--hairline);
  color: var(--accent);
  > * {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: end;
  }
  > :hover {
    background: var(--subtle);
  }
  > [data-failed='true'] {
    color: var(--danger);
  }
}
.bar {
  width: min(24px, 72%);
  border-radius: 3px 3px 0 0;
  background: currentcolor;
}
