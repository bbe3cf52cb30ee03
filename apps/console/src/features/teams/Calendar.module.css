.calendar {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  color: var(--muted);
  font-size: 12px;
  font-variant-numeric: tabular-nums;
  tr {
    border-top: var(--hairline);
  }
  th {
    padding: 6px 8px;
    font-weight: 600;
    text-align: start;
    white-space: nowrap;
  }
  td {
    height: 54px;
    padding: 4px 2px;
    vertical-align: top;
  }
}
.date {
  display: inline-block;
  padding: 0 6px;
  border-radius: 6px;
  [aria-current] > & {
    background: var(--accent);
    color: var(--onAccent);
    font-weight: 600;
  }
}
.shift {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 4px;
  margin-top: 2px;
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--subtle);
  color: var(--text);
  > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  &[data-mine='true'] {
    background: var(--accentTint);
    box-shadow: inset 0 0 0 1px var(--accent);
    color: var(--accent);
    font-weight: 600;
  }
}
@container (max-width: 480px) {
  .calendar :is(th, td) {
    padding-inline: 1px;
    text-align: center;
  }
  .shift {
    justify-content: center;
    padding-inline: 0;
    font-size: 10px;
  }
}
