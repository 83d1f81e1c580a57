[data-viewer] {
  display: block;
  border-radius: 10px;
  cursor: zoom-in;
}

photo-viewer {
  display: contents;
}

html:has(.viewer[open]) {
  overflow: hidden;
}

.viewer[open] {
  display: grid;
  grid-template-rows: auto minmax(0, 1fr) auto;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding-bottom: env(safe-area-inset-bottom);
  border: 0;
  background: #000;
  color: inherit;
}

.viewer-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 16px var(--gutter);
  text-align: center;
}

.viewer-track {
  display: flex;
  overflow-x: auto;
  outline-offset: -2px;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.viewer-track img {
  flex: none;
  width: 100%;
  height: 100%;
  object-fit: contain;
  scroll-snap-align: center;
  scroll-snap-stop: always;
}
