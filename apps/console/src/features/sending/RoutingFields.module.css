.chip {
  max-width: 100%;
}
.label {
  max-width: 100%;
  > :first-child {
    flex: none;
  }
  > :last-child {
    flex: initial;
    overflow: hidden;
    text-overflow: ellipsis;
  }
}
