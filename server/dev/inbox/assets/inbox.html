<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dev inbox · Needlebook</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/inbox/inbox.css" />
    <script type="module" src="/dev/inbox/inbox.js"></script>
  </head>
  <body>
    <nav class="sidebar" aria-label="Conversations">
      <header>
        <p class="caption accent">Needlebook</p>
        <h1>Dev inbox</h1>
        <p class="secondary">
          Every email and WhatsApp message arrives here. Nothing leaves this
          machine.
        </p>
      </header>
      <div id="conversations" class="conversations"></div>
    </nav>

    <main class="phone">
      <header>
        <h2 id="recipient">The client's phone</h2>
        <p id="channel" class="secondary">Email and WhatsApp</p>
      </header>
      <div id="empty-state" class="empty-state">
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <rect x="3" y="5" width="18" height="14" rx="2" />
          <path d="m3 8 9 6 9-6" />
        </svg>
        <h2>No messages yet</h2>
        <p class="secondary">
          Send a request from a booking page, or message a client from the app.
        </p>
      </div>
      <div
        id="thread"
        class="thread"
        role="log"
        aria-label="Messages"
        tabindex="0"
        hidden
      ></div>
      <form id="composer" class="composer" hidden>
        <button
          id="quote"
          class="chip"
          type="button"
          title="Stop quoting"
          hidden
        ></button>
        <button
          id="attachment"
          class="chip"
          type="button"
          title="Remove the photo"
          hidden
        ></button>
        <div class="composer-row">
          <label class="photo-button">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <rect x="3" y="3" width="18" height="18" rx="2" />
              <circle cx="9" cy="9" r="2" />
              <path d="m21 15-5-4L6 21" />
            </svg>
            <input
              id="photo"
              type="file"
              accept="image/jpeg,image/png,image/webp"
              aria-label="Attach a photo"
            />
          </label>
          <input
            id="reply-body"
            type="text"
            autocomplete="off"
            placeholder="Reply as the client"
            aria-label="Reply"
          />
          <button id="send" class="primary">Send</button>
        </div>
      </form>
    </main>

    <aside class="controls" aria-label="Controls">
      <p id="connection-error" class="error" role="alert" hidden>
        The dev server isn't answering.
      </p>
      <p id="action-error" class="error" role="alert" hidden></p>
      <section>
        <h2 class="caption">Channels</h2>
        <label class="switch"
          >Refuse messages <input id="refuse" type="checkbox" role="switch"
        /></label>
        <p class="secondary">
          A refused message is retried after 5, 30 and 120 minutes, then fails.
        </p>
      </section>
      <section>
        <h2 class="caption">Server clock</h2>
        <p id="clock" class="clock"></p>
        <div class="button-grid">
          <button data-advance-min="5">+5 min</button>
          <button data-advance-min="30">+30 min</button>
          <button data-advance-min="120">+2 hours</button>
          <button data-advance-min="1440">+1 day</button>
          <button data-advance-min="10080">+1 week</button>
          <button id="reset-clock">Reset</button>
        </div>
        <p class="secondary">
          Moving the clock runs the reminders, retries and expiries that are
          due.
        </p>
      </section>
    </aside>
  </body>
</html>
