.shell {
  display: flex;
  height: 100dvh;
}
.side {
  display: flex;
  flex: 0 0 216px;
  flex-direction: column;
  gap: 16px;
  padding: 14px 10px 10px;
  overflow-y: auto;
  border-inline-end: var(--hairline);
  > :first-child {
    padding-inline: 6px;
  }
}
.top {
  display: none;
  align-items: center;
  padding: 2px 4px;
  border-bottom: var(--hairline);
}
.main {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  container-type: inline-size;
}
.progress {
  position: absolute;
  z-index: 1;
  inset: 0 0 auto;
}
.rail {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 14px;
  > :last-child {
    margin-top: auto;
  }
}
.link {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 34px;
  padding-inline: 10px;
  border-radius: 8px;
  color: var(--text);
  font-size: 14px;
  text-decoration: none;
  svg {
    color: var(--muted);
  }
  &:hover {
    background: var(--subtle);
  }
  &[aria-current] {
    background: var(--surface);
    box-shadow: inset 0 0 0 1px var(--border);
    font-weight: 600;
    &,
    svg {
      color: var(--accent);
    }
  }
}
@media (max-width: 767px) {
  .shell {
    flex-direction: column;
  }
  .side {
    display: none;
  }
  .top {
    display: flex;
  }
  .link {
    min-height: 44px;
  }
}
