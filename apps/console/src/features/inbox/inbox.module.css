.row {
  position: relative;
  flex-wrap: nowrap;
  align-items: start;
  padding-inline-start: 20px;
  /* A long inbox lays out only the rows in sight. */
  content-visibility: auto;
  contain-intrinsic-block-size: auto 62px;
  /* Focus follows the open message, which is marked already. */
  &[aria-current] {
    outline: none;
  }
  &[aria-checked='true'] {
    background: var(--ground);
  }
  & mark {
    border-radius: 2px;
    background: var(--accentTint);
    color: var(--accent);
    font-weight: 600;
  }
}
.tick {
  flex: none;
  width: 36px;
  height: 36px;
  padding: 8px;
  color: var(--muted);
  [aria-checked='true'] > & {
    color: var(--accent);
  }
}
.starred,
.starred svg {
  color: var(--accent);
  fill: currentColor;
}
.dot {
  position: absolute;
  inset-inline-start: 7px;
  top: 24px;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--accent);
}
.hints {
  display: flex;
  gap: 16px;
  padding: 8px 16px;
  border-top: var(--hairline);
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
  @media (hover: none) {
    display: none;
  }
}

.tokenFilter {
  width: 116px;
  /* Here it would leave the search room for six letters, so it joins the other filters. */
  @container (width < 380px) {
    order: 1;
    width: 100%;
    &[data-folded='true'] {
      display: none;
    }
  }
}

/* Or a message that is only a title would have a gap for it. */
.letterContent:empty {
  display: none;
}

.scrollingAlerts:not(:empty) {
  padding: 4px 16px 12px;
  border-bottom: var(--hairline);
}
