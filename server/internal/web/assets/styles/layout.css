.page,
.notice {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
  width: 100%;
  max-width: 600px;
  margin-inline: auto;
  padding: 28px var(--gutter) 0;
}

.intro,
.content,
.form,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.content,
.form {
  gap: 24px;
}

.artist {
  display: flex;
  align-items: center;
  align-self: flex-start;
  gap: 10px;
  min-height: 44px;
  margin-bottom: 8px;
  line-height: 1.25;
  text-decoration: none;
}

.artist small {
  display: block;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2em;
  height: 2em;
  border-radius: 50%;
  background: var(--gold-tint);
  color: var(--gold);
  font: 20px/1 var(--serif);
  object-fit: cover;
}

.notice .artist {
  align-self: center;
}

.notice-body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 400px;
  margin: auto;
  padding-bottom: 8vh;
  text-align: center;
}

.notice-body > :is(form, .button, .card) {
  margin-top: 8px;
}

.notice-body :is(.card, .field, .alert) {
  text-align: start;
}

.site-footer {
  padding: 24px 16px max(16px, env(safe-area-inset-bottom));
  color: var(--secondary);
  font-size: 0.75rem;
  text-align: center;
}

.site-footer a {
  display: inline-block;
  padding: 12px;
  text-decoration: none;
}

.wordmark {
  font: 1.0625rem var(--serif);
}

.brand {
  margin-bottom: 24px;
  color: var(--gold);
  font-size: 1.625rem;
}

@media (min-width: 900px) {
  .page {
    display: grid;
    grid-template-columns: 340px 1fr;
    align-items: start;
    gap: 72px;
    max-width: 1040px;
    padding: 72px 40px 0;
  }

  h1 {
    font-size: 3.5rem;
  }
}

@media (min-width: 900px) and (min-height: 700px) {
  .intro {
    position: sticky;
    top: 72px;
  }
}
