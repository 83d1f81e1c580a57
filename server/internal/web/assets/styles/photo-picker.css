.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.photo {
  position: relative;
  width: 83px;
}

.photo:has(:checked) img {
  opacity: 0.25;
}

.photo-remove {
  position: absolute;
  top: -6px;
  right: -6px;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.photo-remove .icon {
  width: 24px;
  height: 24px;
  padding: 4px;
  border-radius: 50%;
  background: #000c;
}

.photo-add {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 11px;
  border: 1px dashed #666;
  border-radius: 10px;
  color: var(--secondary);
}

.photo-add .icon {
  color: var(--gold);
}

::file-selector-button {
  margin-right: 8px;
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  font-weight: 600;
}

.photo-add:has(:focus-visible) {
  outline: 2px solid var(--gold);
}

photo-picker:defined .photos .photo-add {
  width: 83px;
  height: 83px;
}

photo-picker:defined .photo-add input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  font-size: 0;
  cursor: pointer;
}
