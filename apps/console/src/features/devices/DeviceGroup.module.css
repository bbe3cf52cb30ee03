.device + .device {
  border-top: var(--hairline);
}
/* Other channels are offered once. */
.device:has(.offer) ~ .device .offer {
  display: none;
}
