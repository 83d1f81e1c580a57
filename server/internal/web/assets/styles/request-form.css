.form-heading {
  margin-block: 8px -8px;
  padding-top: 28px;
  border-top: 1px solid var(--card-border);
}

.channels {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.75rem, 1fr));
  gap: 8px;
  font-weight: 600;
  white-space: nowrap;
}

form:has(.channels [value='email']:checked) [data-channel='whatsapp'],
form:has(.channels [value='whatsapp']:checked) [data-channel='email'] {
  display: none;
}

.select {
  position: relative;
}

.select .input {
  padding-right: 44px;
}

.select .icon {
  position: absolute;
  top: calc(50% - 0.625rem);
  right: 14px;
  pointer-events: none;
}
