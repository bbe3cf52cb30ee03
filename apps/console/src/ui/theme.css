body {
  background: var(--ground);
  overflow-wrap: anywhere;
  /* Keeps one word or character from ending a hint on a line of its own. */
  text-wrap-style: pretty;
}
pre,
textarea {
  text-wrap-style: auto;
}
time,
.mantine-Badge-root {
  font-variant-numeric: tabular-nums;
}
time {
  flex: none;
  white-space: nowrap;
}
.lucide {
  flex: none;
}
a:focus-visible,
[tabindex='0']:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
.mantine-Badge-root {
  max-width: 100%;
  padding-inline: 6px;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
  cursor: inherit;
}
.mantine-Input-input:is(select, :placeholder-shown) {
  text-overflow: ellipsis;
}

/* In an error's colour, it would pass for a wrong value. */
.mantine-Input-input::placeholder {
  color: var(--muted);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-weight: 600;
}
.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  margin-top: 4px;
  font-size: var(--mantine-font-size-xs);
  line-height: var(--mantine-line-height-xs);
  overflow-wrap: anywhere;
}
.mantine-Button-root {
  max-width: 100%;
  height: auto;
  min-height: var(--button-height);
  align-content: center;
}
/* A label that does not fit wraps between words, or inside one that is too long by itself. */
.mantine-Button-label {
  display: block;
  height: auto;
  padding-block: max(4px, (var(--button-height) - 1.2em) / 2 - 2px);
  line-height: 1.2;
  overflow-wrap: break-word;
  white-space: normal;
  word-break: keep-all;
}
.mantine-Button-section[data-position='left'] {
  margin-inline-end: 6px;
}
:is(.mantine-Button-root, .mantine-ActionIcon-root)[data-variant='subtle']:disabled {
  background: none;
}
.mantine-Modal-content {
  border: var(--hairline);
  /* A field that gets the focus comes clear of the header and footer. */
  scroll-padding-block: 96px;
}
.mantine-Modal-title {
  font-size: var(--mantine-font-size-lg);
  font-weight: 600;
  line-height: var(--mantine-line-height-lg);
}
.mantine-Overlay-root {
  background: var(--scrim);
}
.mantine-Tabs-tab {
  padding: 10px 12px;
  &[data-active] {
    color: var(--accent);
  }
}

.mantine-Tabs-tab[data-variant='pills'] {
  padding: 8px 10px;
  font-weight: 500;
  &[data-active] {
    background: var(--accentTint);
  }
}
.mantine-Chip-label[data-checked],
.mantine-Chip-checkIcon {
  color: var(--onAccent);
}

/* Drawn in the hairline's colour, a control that is off can hardly be seen. */
.mantine-Checkbox-input:not(:checked) {
  border-color: var(--muted);
}
.mantine-Switch-input:not(:checked, :disabled) + .mantine-Switch-track {
  --switch-bg: color-mix(in srgb, var(--muted) 70%, var(--surface));
}
/* Its track has the colour of the ground. */
[data-mantine-color-scheme='dark'] .mantine-SegmentedControl-root {
  box-shadow: inset 0 0 0 1px var(--border);
}

.mantine-Badge-section[data-position='left'] {
  margin-inline-end: 4px;
}

/* On a phone a wrapped command is unreadable, so there it scrolls. */
@media (min-width: 600px) {
  .mantine-Code-root {
    white-space: pre-wrap;
  }
}

@media (pointer: coarse) {
  .mantine-Button-root,
  .mantine-ActionIcon-root,
  .mantine-CloseButton-root,
  .mantine-Input-input {
    min-width: 44px;
    min-height: 44px;
  }
  /* Safari zooms in on a field whose text is any smaller. */
  .mantine-Input-input:not(select) {
    font-size: 16px;
  }
  .mantine-SegmentedControl-label {
    min-height: 36px;
    align-content: center;
  }
  .mantine-CloseButton-root {
    --cb-icon-size: 20px;
  }
}
