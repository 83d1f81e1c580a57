.identity {
  display: flex;
  align-items: center;
  gap: 16px;
}

.identity .avatar {
  font-size: 42px;
}

.identity h1 {
  margin-bottom: 8px;
}

.identity h1.is-long {
  font-size: clamp(1.5rem, 7vw, 2.25rem);
}

.tags {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.tags .detail {
  gap: 4px;
}

.bio {
  color: #d4d4d4;
  line-height: 1.5;
}

.profile .content {
  gap: 32px;
}

.gallery,
.flash-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}

.gallery-more > * {
  margin-top: 8px;
}

.gallery-more[open] summary .icon {
  rotate: 180deg;
}

.flash-grid {
  grid-template-columns: repeat(2, 1fr);
}

.flash {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 6px;
}

.flash > div {
  flex: 1;
  padding-inline: 6px;
}

.flash h3 {
  margin-bottom: 2px;
  font: 1.3125rem/1.15 var(--serif);
}

.flash .tags {
  justify-content: space-between;
  padding-inline: 6px;
}

.flash .button,
.flash-state {
  min-height: 44px;
  padding: 4px;
  border-radius: 10px;
  font-size: 0.8125rem;
  line-height: 1.2;
}

.flash-state {
  display: grid;
  place-items: center;
  border: 1px dashed var(--control-border);
  color: var(--secondary);
}

.flash.is-taken img {
  opacity: 0.35;
}

.price {
  color: var(--gold);
  font-weight: 600;
}

.faq > p {
  padding-bottom: 16px;
}

.faq[open] .icon :last-child {
  display: none;
}

@media (min-width: 600px) {
  .flash-grid {
    grid-template-columns: repeat(3, 1fr);
  }
}

@media (min-width: 900px) {
  .profile {
    max-width: 1200px;
  }

  .profile .intro {
    gap: 16px;
  }

  .intro.is-long {
    position: static;
  }

  .intro.is-long .bio {
    order: 1;
  }

  .profile .content {
    gap: 48px;
  }

  .identity {
    flex-direction: column;
    align-items: stretch;
    gap: 24px;
  }

  .identity .avatar {
    font-size: 64px;
  }
}
