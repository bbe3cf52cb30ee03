.bar {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 16px;
  border-bottom: var(--hairline);
  background: var(--surface);
}
.content {
  position: relative;
  flex: 1;
  padding: clamp(16px, 3cqw, 24px);
  overflow-y: auto;
  &[data-surface] {
    background: var(--surface);
  }
}
/* A long dialog's buttons and error stay in sight, unless a keyboard leaves little room. */
.footer {
  margin: calc(-1 * var(--mantine-spacing-lg));
  margin-top: 0;
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  border-top: var(--hairline);
  background: var(--mantine-color-body);
  @media (height >= 480px) {
    position: sticky;
    bottom: 0;
    z-index: 3;
  }
}
/* On a phone they share the row, or are stacked at full width with the verb on top. */
.choices > * {
  @media (width < 480px) {
    flex-grow: 1;
    min-width: 35%;
  }
}
.split {
  display: flex;
  flex: 1;
  min-height: 0;
}
.list,
.detail {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}
.list {
  background: var(--surface);
}
.filters {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 12px 16px;
  border-bottom: var(--hairline);
}
.rows {
  position: relative;
  flex: 1;
  overflow-y: auto;
}
@container (width >= 760px) {
  .list {
    flex: 0 0 clamp(320px, 36%, 440px);
    border-inline-end: var(--hairline);
  }
  .back {
    display: none;
  }
}
@container (width < 760px) {
  .split[data-open='true'] > .list,
  .split[data-open='false'] > .detail {
    display: none;
  }
}

/* Without its detail in sight, no row is the current one. */
@container (width < 760px) {
  .split .rows a[aria-current] {
    background: none;
    box-shadow: none;
  }
}
