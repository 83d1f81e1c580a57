.action-bar {
  margin-top: 8px;
}

@media (max-width: 899px) and (min-height: 480px) {
  .action-bar {
    position: fixed;
    z-index: 1;
    inset: auto 0 0;
    padding: 12px max(16px, 50vw - 284px) max(12px, env(safe-area-inset-bottom));
    border-top: 1px solid var(--card-border);
    background: var(--screen);
  }

  body:has(.action-bar) {
    padding-bottom: 76px;
  }

  body:has(.action-bar .text-link) {
    padding-bottom: 120px;
  }
}
