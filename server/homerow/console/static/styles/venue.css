/* Sizes are in em, so that the display scales with the screen or the paper. */
.venue {
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 1em;
  min-height: 100dvh;
  padding: 2em 2.5em;
  font-size: max(14px, min(1.75vw, 2.8vh));
}
.venue :is(header, footer) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5em;
}
.venue header {
  justify-content: space-between;
}
.venue .brand {
  font-size: 1.7em;
}
.venue .link,
.venue small {
  color: var(--on-app-bar-muted);
  font-size: 0.875rem;
}
:fullscreen .venue nav,
.print-only {
  display: none;
}
.venue main {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 24em;
  align-items: center;
  gap: 2em;
}
.venue h2 {
  color: var(--accent);
  font-size: 1.9em;
}
.venue h1 {
  margin: 0.15em 0 0.25em;
  color: inherit;
  font-size: 2.6em;
  line-height: 1.1;
}
.venue p {
  color: var(--on-app-bar-muted);
  font-size: 1.1em;
}
.venue .long-text h1 {
  font-size: 1.3em;
}
.venue .long-text p:not(.code) {
  font-size: 0.85em;
}
.venue .code-hint {
  margin-top: 1.3em;
}
.venue .code {
  color: inherit;
  font-size: 3.2em;
  line-height: 1.2;
}
.qr-code {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 1.4em;
  box-shadow: 0 0.6em 0 var(--accent);
}
.venue footer {
  font-size: 1.4em;
}
.venue footer .icon {
  width: 1.1em;
  height: 1.1em;
}

@media print, (orientation: portrait) {
  .venue {
    padding: 1.2em;
    font-size: max(14px, 1.7vh);
    text-align: center;
  }
  .venue main {
    grid-template-columns: minmax(0, 1fr);
    align-content: center;
    justify-items: center;
    gap: 1em;
  }
  .venue :is(header, footer) {
    justify-content: center;
  }
  .qr-code {
    max-width: 24em;
  }
}

@page {
  size: A4 portrait;
  margin: 15mm;
}

@media print {
  :root {
    color-scheme: light;
  }
  .venue {
    grid-template-rows: auto minmax(0, 1fr);
    height: 260mm;
    min-height: 0;
    padding: 0;
    color: var(--text);
    background: none;
    font-size: 16pt;
  }
  .venue :is(h2, p) {
    color: var(--primary);
  }
  .venue :is(nav, footer.screen-only, .screen-only) {
    display: none;
  }
  .print-only {
    display: block;
  }
  /* The QR code shrinks to the height that the text leaves on the page. */
  .venue main {
    grid-template-rows: auto minmax(0, 24em);
  }
  .qr-code {
    height: 100%;
    box-shadow: none;
  }
}
