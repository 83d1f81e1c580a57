html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  color-scheme: dark;
}

/* The transform also confines the fixed-position sheets to the width of a phone. */
body {
  max-width: 430px;
  margin: 0 auto;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}
