.field {
  display: block;
}

.label {
  display: block;
  margin-bottom: 8px;
  font-size: 0.875rem;
  font-weight: 600;
}

.input {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: 12px 14px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  outline-offset: -1px;
  background: var(--card);
  font-size: 1rem;
  appearance: none;
}

.input::placeholder {
  color: var(--secondary);
}

/* Mobile Safari centres the value of a date input. */
.input::-webkit-date-and-time-value {
  text-align: start;
}

textarea.input {
  min-height: 112px;
  max-height: 60vh;
  resize: none;
  field-sizing: content;
}

.field-error,
.field-status:not(:empty) {
  margin-top: 8px;
  color: var(--danger);
  font-size: 0.8125rem;
}

.field:has(> .field-error) :is(.input, .photo-add) {
  border-color: var(--danger);
}

.choice {
  position: relative;
}

.choice input {
  position: absolute;
  inset: -1px;
  width: calc(100% + 2px);
  height: calc(100% + 2px);
  border-radius: inherit;
  background: none;
  cursor: pointer;
  appearance: none;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  display: grid;
  place-items: center;
  min-width: 60px;
  min-height: 44px;
  padding: 6px 16px;
  border: 1px solid var(--control-border);
  border-radius: 22px;
  color: #d4d4d4;
  font-size: 0.875rem;
  font-weight: 600;
}

.option {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 14px;
  border: 1px solid var(--card-border);
  border-radius: 14px;
  background: var(--card);
}

:is(.chip, .option):hover {
  border-color: var(--secondary);
}

.chip:has(:checked) {
  border-color: var(--gold);
  background: var(--gold);
  color: #000;
}

.option:has(:checked) {
  border-color: var(--gold);
  background: var(--gold-tint);
}

.checkbox {
  display: flex;
  gap: 12px;
  padding-block: 11px;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
}

@media (forced-colors: active) {
  .choice input:checked {
    border: 3px solid Highlight;
  }
}
