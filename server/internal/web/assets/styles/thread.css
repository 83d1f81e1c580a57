.message {
  position: relative;
  display: grid;
  justify-items: start;
  gap: 4px;
  padding-inline: 0 12%;
}

.message.is-own {
  justify-items: end;
  padding-inline: 12% 0;
}

.message .thumbnail {
  width: 168px;
}

.message small {
  font-size: 0.6875rem;
}

.bubble {
  padding: 10px 14px;
  border-radius: 18px 18px 18px 6px;
  background: var(--raised);
}

.is-own .bubble {
  border-radius: 18px 18px 6px;
  background: #3a3018;
}

.composer {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 8px;
  margin-top: 8px;
}

.composer .input {
  flex: 1 1 160px;
  min-height: 44px;
  padding-block: 10px;
  border-radius: 22px;
}

.composer .photo-add {
  border: 1px solid var(--control-border);
  border-radius: 22px;
}

.composer .icon-button {
  margin-left: auto;
  background: var(--gold);
  color: #000;
}
