:is(signature-pad, print-button):not(:defined) {
  display: none;
}

.signature {
  display: block;
  fill: none;
  stroke: currentColor;
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.signature-box {
  position: relative;
  border: 1px dashed #666;
  border-radius: 12px;
  background: var(--card);
  cursor: crosshair;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
}

.signature-box button {
  position: absolute;
  top: 0;
  right: 0;
  padding-inline: 14px;
}
