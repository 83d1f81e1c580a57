.record {
  display: grid;
  gap: 16px;
  width: 100%;
  max-width: 800px;
  margin: 0 auto auto;
  padding: 24px var(--gutter) 0;
}

.record-sheet {
  --secondary: #595959;
  --card-border: #ddd;
  --danger: #b42318;
  display: grid;
  gap: 20px;
  padding: clamp(20px, 5vw, 48px);
  border-radius: 14px;
  background: #fff;
  color: #111;
}

.record-sheet h2 {
  margin-bottom: 8px;
  font-size: 1.5rem;
}

.record-sheet dd {
  font-weight: 600;
}

.record-facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
  gap: 12px 24px;
}

.record-answers > div {
  padding-block: 0.4rem;
  break-inside: avoid;
}

.record-signature {
  break-inside: avoid;
}

.record-signature svg {
  max-width: 270px;
}

.record-signature p {
  padding-top: 8px;
  border-top: 1px solid;
}

@media print {
  :root:has(.record) {
    --screen: #fff;
    color-scheme: light;
    font-size: 13px;
  }

  print-button,
  .record ~ .site-footer {
    display: none;
  }

  .record,
  .record-sheet {
    padding: 0;
  }
}
