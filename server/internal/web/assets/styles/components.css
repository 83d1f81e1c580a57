.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 50px;
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--gold);
  color: #000;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button:hover {
  filter: brightness(1.1);
}

.button.is-secondary {
  background: var(--raised);
  color: var(--text);
}

.button.is-danger {
  background: var(--danger);
}

.button.is-compact {
  flex: none;
  width: auto;
  min-height: 44px;
  border-radius: 22px;
}

[aria-busy='true'] button {
  opacity: 0.6;
  cursor: progress;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--raised);
}

.text-link {
  display: grid;
  place-items: center;
  min-height: 44px;
  font-size: 0.875rem;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.card {
  padding: 16px;
  border: 1px solid var(--card-border);
  border-radius: 14px;
  background: var(--card);
}

.rows {
  padding-block: 0;
}

.rows > * + * {
  border-top: 1px solid var(--card-border);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 14px;
}

.row > :is(p, strong) {
  flex: 1;
}

.row small {
  display: block;
}

.row > .icon {
  color: var(--gold);
}

.row.is-success > .icon {
  color: var(--success);
}

.badge {
  padding: 3px 8px;
  border-radius: 6px;
  background: var(--raised);
  color: #d4d4d4;
  font-size: 0.8125rem;
}

.emblem {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin: 0 auto 8px;
  border-radius: 50%;
  background: var(--gold-tint);
  color: var(--gold);
}

.emblem .icon {
  width: 30px;
  height: 30px;
}

:is(.badge, .emblem).is-success {
  background: var(--success-tint);
  color: var(--success);
  font-weight: 600;
}

.alert {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border: 1px solid #f0707066;
  border-radius: 12px;
  outline: 0;
  background: #f070701a;
}

.alert .icon {
  color: var(--danger);
}

.detail,
.field-error {
  display: flex;
  gap: 8px;
  color: var(--secondary);
  font-size: 0.8125rem;
}

:is(.detail, .field-error) .icon {
  width: 1rem;
  height: 1.125rem;
}

.section-label {
  color: var(--secondary);
  font: inherit;
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0;
}

.thumbnail,
.photo img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 10px;
  background: var(--raised);
  object-fit: cover;
}

.summary {
  display: flex;
  align-items: center;
  gap: 14px;
}

.summary .thumbnail {
  flex: none;
  width: 76px;
}

.summary > div {
  flex: 1;
}

progress {
  width: 100%;
}
