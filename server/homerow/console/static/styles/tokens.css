@font-face {
  font-family: "Squada One";
  src: url("../fonts/SquadaOne_400Regular.ttf");
}
@font-face {
  font-family: Arimo;
  font-display: swap;
  src: url("../fonts/Arimo_400Regular.ttf");
}
@font-face {
  font-family: Arimo;
  font-display: swap;
  font-weight: 700;
  src: url("../fonts/Arimo_700Bold.ttf");
}

/* The colours are those of the app's constants/theme.js. */
:root {
  color-scheme: light dark;
  --primary: light-dark(#255586, #8fc1e3);
  --on-primary: light-dark(#fbf1e5, #0e1c2b);
  --primary-edge: light-dark(#173a5e, #5a90b8);
  --primary-tint: light-dark(#e1ecf5, #203c58);
  --app-bar: light-dark(#255586, #16314d);
  --on-app-bar: #fbf1e5;
  --on-app-bar-muted: #c3daec;
  --accent: #74acd3;
  --background: light-dark(#fbf1e5, #0e1c2b);
  --surface: light-dark(#fffcf7, #172a3e);
  --border: light-dark(#e8dac6, #284058);
  --text: light-dark(#16304b, #f6ede1);
  --text-muted: light-dark(#55677a, #a5b6c7);
  --danger: light-dark(#b3261e, #ffab9f);
  --heading-font: "Squada One", sans-serif;
  --body-font: Arimo, Arial, sans-serif;
  --touch-target: 44px;
}

.primary {
  color: var(--primary);
  background: var(--primary-tint);
}
.danger {
  color: var(--danger);
  background: light-dark(#fce6e1, #47211f);
}
.warning {
  color: light-dark(#855000, #f5c46b);
  background: light-dark(#fce9c2, #40320f);
}
.success {
  color: light-dark(#1e6b3a, #8bd9a3);
  background: light-dark(#ddf0e0, #163a25);
}
.violet {
  color: light-dark(#5b3e9b, #c9b5f5);
  background: light-dark(#ece5f8, #322755);
}
.teal {
  color: light-dark(#0f6470, #84d5dd);
  background: light-dark(#d8eff0, #113b42);
}
.neutral {
  color: var(--text-muted);
  background: color-mix(in srgb, var(--border) 50%, var(--surface));
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  color: var(--text);
  background: var(--background);
  font: 1rem/1.375 var(--body-font);
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
ul,
ol {
  margin: 0;
  padding: 0;
  list-style: none;
}
h1,
h2 {
  color: var(--primary);
  font: 2.25rem/1.1 var(--heading-font);
  text-transform: uppercase;
}
h2 {
  font-size: 1.25rem;
  letter-spacing: 0.02em;
}
h3 {
  font-size: 1rem;
}
a {
  color: inherit;
  text-decoration: none;
}
button {
  padding: 0;
  border: 0;
  color: inherit;
  background: none;
  font: inherit;
  cursor: pointer;
}
:focus-visible {
  outline: 3px solid var(--focus-ring, var(--primary));
  outline-offset: 2px;
}
.detail-title {
  color: var(--text);
  font: 700 1.75rem/1.2 var(--body-font);
  text-transform: none;
}
.muted {
  color: var(--text-muted);
  font-size: 0.875rem;
  line-height: 1.25rem;
}
.prose {
  white-space: pre-wrap;
}
.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
  }
}
