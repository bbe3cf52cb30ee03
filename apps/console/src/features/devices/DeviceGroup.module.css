.device + .device {
  border-top: var(--hairline);
}
