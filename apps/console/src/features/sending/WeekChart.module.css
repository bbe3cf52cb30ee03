.chart {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
  font-variant-numeric: tabular-nums;
  text-align: center;
  white-space: nowrap;
  > :last-child {
    color: var(--text);
    font-weight: 600;
  }
}
.bars {
  position: relative;
  display: flex;
  align-items: end;
  justify-content: center;
  gap: 3px;
  height: 150px;
  margin-block: 30px 6px;
  border-bottom: var(--hairline);
}
.bar {
  position: relative;
  width: min(28px, 40%);
  border-radius: 4px 4px 0 0;
}
.values {
  position: absolute;
  bottom: 100%;
  left: 50%;
  translate: -50%;
  line-height: 16px;
  > [data-series='failed'] {
    color: var(--danger);
  }
}
.swatch {
  width: 10px;
  height: 10px;
  border-radius: 3px;
}
.bar,
.swatch {
  background: var(--accent);
  /* Striped, so that the two series differ by more than colour. */
  &[data-series='failed'] {
    background: repeating-linear-gradient(135deg, var(--danger) 0 4px, var(--dangerTint) 4px 5px);
  }
}
