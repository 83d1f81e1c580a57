.slot {
  gap: 16px;
}

.slot-text {
  display: grid;
  flex: 1;
}

.slot .icon {
  width: 1.5rem;
  height: 1.5rem;
  color: var(--gold);
}

.slot:not(:has(:checked)) .icon {
  color: var(--secondary);
}

.slot:not(:has(:checked)) .icon path {
  display: none;
}

.slot.is-unavailable {
  --gold: var(--secondary);
  border: 1px dashed var(--control-border);
  background: none;
  color: var(--secondary);
}

.date-tile {
  display: grid;
  flex: none;
  min-width: 2.75rem;
  text-align: center;
}

.date-tile span,
.eyebrow {
  color: var(--gold);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.date-tile strong {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
}
