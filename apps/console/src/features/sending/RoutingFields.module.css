.chip {
  max-width: 100%;
}
.label {
  max-width: 100%;
  @media (pointer: coarse) {
    height: 44px;
  }
  > :first-child {
    flex: none;
  }
  > :last-child {
    flex: initial;
    overflow: hidden;
    text-overflow: ellipsis;
  }
}
.unready {
  margin-inline-start: 6px;
  vertical-align: -2px;
}
