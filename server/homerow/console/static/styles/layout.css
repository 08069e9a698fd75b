.console {
  display: grid;
  grid-template-columns: 14rem minmax(0, 1fr);
}
.console main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-width: 76rem;
  margin: 0 auto;
  padding: 24px 28px 48px;
}
.skip-link {
  position: fixed;
  z-index: 2;
  padding: 12px;
  background: var(--surface);
}
.skip-link:not(:focus) {
  clip-path: inset(50%);
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.45em;
  font: 1.625rem var(--heading-font);
  text-transform: uppercase;
  white-space: nowrap;
}
.brand img {
  width: 1.5em;
}
.sidebar,
.standalone,
.venue {
  --focus-ring: var(--on-app-bar);
  color: var(--on-app-bar);
  background: var(--app-bar);
}
.sidebar {
  position: sticky;
  z-index: 1;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
}
.sidebar .brand {
  padding: 24px 20px 12px;
}
.sidebar nav {
  position: static;
  display: flex;
  flex: 1;
  flex-direction: column;
  width: auto;
  margin: 0;
  padding: 8px 12px;
  border: 0;
  color: var(--on-app-bar-muted);
  background: var(--app-bar);
  font-size: 0.9375rem;
}
.sidebar nav :is(a, button) {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: var(--touch-target);
  padding: 0 12px;
  border-radius: 10px;
}
.sidebar nav :is(a:hover, button:hover, [aria-current]) {
  color: var(--on-app-bar);
  background: rgb(255 255 255 / 14%);
}
.sidebar nav [aria-current] {
  font-weight: 700;
}
.sidebar form {
  margin-top: auto;
}
.sidebar form p {
  padding: 16px 12px 4px;
  font-size: 0.75rem;
}
.menu-button {
  display: none;
}

.standalone {
  display: grid;
  grid-template-columns: minmax(0, 27rem);
  place-content: center;
  justify-items: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 16px;
}
.standalone .brand {
  font-size: 2.5rem;
}
.standalone main {
  --focus-ring: var(--primary);
  width: 100%;
  padding: 28px 24px;
  border: 0;
  border-radius: 20px;
  color: var(--text);
  background: var(--background);
  box-shadow: 0 8px 0 var(--accent);
}
.standalone .state {
  padding: 8px 0;
}

.page-heading,
.section-heading,
.toolbar,
.card-footer,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.actions {
  justify-content: start;
}
:is(.actions, .toolbar):not(:has(*)) {
  display: none;
}
.section-heading {
  min-height: var(--touch-target);
}
.card-footer {
  margin-top: auto;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 18rem;
  align-items: start;
  gap: 16px;
}
.columns > .card {
  padding: 20px;
}
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(26rem, 100%), 1fr));
  gap: 12px;
}
.cards .card {
  padding-bottom: 4px;
}
.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(13rem, 1fr));
  gap: 12px;
}
.statistics.compact {
  grid-template-columns: repeat(auto-fit, minmax(6.9rem, 1fr));
}

@media (max-width: 64rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 48rem) {
  .console {
    display: block;
  }
  .console main {
    padding: 16px 16px 32px;
  }
  .columns > .card {
    padding: 16px;
  }
  .sidebar {
    flex-direction: row;
    justify-content: space-between;
    height: 60px;
  }
  .sidebar .brand {
    padding: 0 16px;
  }
  .menu-button {
    display: grid;
    place-items: center;
    width: 60px;
  }
  .sidebar nav {
    position: fixed;
    inset: 0 0 0 auto;
    width: 17rem;
    height: 100dvh;
  }
  .sidebar nav:not(:popover-open) {
    display: none;
  }
}
