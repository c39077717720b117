.day-button {
  flex: 1;
  min-width: 0;
  padding: 0;
  border: 0;
  border-radius: 12px;
  background: none;
  font-family: var(--body-face);
  font-variant: tabular-nums;
  touch-action: manipulation;
}

.day-button:enabled {
  cursor: pointer;
}

.day-button:disabled {
  /* Otherwise it would swallow the events of a drag that passes over it. */
  pointer-events: none;
}

.day-button:active {
  background-color: var(--pressed);
}

@media (hover: hover) {
  .day-button:hover {
    box-shadow: inset 0 0 0 2.5px var(--line);
  }
}
