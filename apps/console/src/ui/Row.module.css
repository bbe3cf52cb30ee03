.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  width: 100%;
  min-height: 48px;
  padding: 10px 16px;
  color: inherit;
  text-decoration: none;
  & + & {
    border-top: var(--hairline);
  }
  &:focus-visible {
    outline-offset: -2px;
  }
  &:is(a, button):hover {
    background: color-mix(in srgb, var(--subtle) 35%, var(--surface));
  }
  &:is(a, button)[aria-current] {
    background: color-mix(in srgb, var(--subtle) 65%, var(--surface));
    box-shadow: inset 3px 0 var(--accent);
  }
}
.words {
  display: grid;
  flex: 1 1 120px;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
}
.title {
  font-size: 14px;
  font-weight: 500;
  line-height: 20px;
}
.trailing {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  max-width: 100%;
  margin-inline-start: auto;
}
.heading {
  margin: 0;
  padding: 16px 16px 6px;
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}
