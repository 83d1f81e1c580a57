.appointment h2 {
  font: inherit;
  font-size: 1.1875rem;
  font-weight: 700;
  line-height: 1.3;
}

.idea {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.payment {
  padding-bottom: 16px;
}

.payment > p {
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--screen);
  font-size: 0.875rem;
}

.row-link {
  text-decoration: none;
}

.booking-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 24px;
  padding-top: 8px;
  border-top: 1px solid var(--card-border);
}

@media (min-width: 900px) {
  .page.client-booking {
    grid-template-columns: 1fr 1fr;
  }

  .client-booking #messages {
    padding-top: 12px;
  }
}
