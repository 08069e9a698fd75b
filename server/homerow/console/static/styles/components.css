.card {
  padding: 16px;
  border: 2px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
.rows {
  padding-block: 0;
}
.row {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
}
.rows .row {
  padding: 12px 0;
}
.row + .row {
  border-top: 1px solid var(--border);
}
.row-text {
  flex: 1 1 11rem;
}
.row-detail {
  display: inline-block;
}
.row-title {
  font-weight: 700;
}
/* Extends the title's link over the whole row. */
a.row-title::after {
  content: "";
  position: absolute;
  inset: 0;
}
a.row-title:hover {
  text-decoration: underline;
}
.row-end {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 0 16px;
  margin-left: auto;
}
.tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 2.75rem;
  height: 2.75rem;
  border-radius: 10px;
  font-size: 1.125rem;
  line-height: 1.1;
  text-align: center;
}
.tile small {
  font-size: 0.6875rem;
  font-weight: 700;
  text-transform: uppercase;
}
.badge {
  padding: 3px 8px;
  border-radius: 5px;
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}
.banner {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 0 12px;
  border-radius: 10px;
  font-size: 0.875rem;
}
.banner p {
  flex: 1;
  padding: 12px 0;
}
.banner .link {
  color: inherit;
}
.statistic {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
}
a.statistic:hover {
  border-color: var(--primary);
}
.statistic b {
  display: block;
  font-size: 1.625rem;
  line-height: 1.15;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips a {
  display: grid;
  place-items: center;
  min-height: var(--touch-target);
  padding: 0 14px;
  border: 2px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 700;
}
.chips a:hover {
  border-color: var(--primary);
}
.chips [aria-current] {
  border-color: var(--primary);
  color: var(--on-primary);
  background: var(--primary);
}

.bars {
  display: grid;
  gap: 8px;
}
.bar {
  position: relative;
  isolation: isolate;
  display: grid;
  grid-template-columns: 1fr auto 3rem;
  align-items: center;
  gap: 8px;
  padding: 10px 12px;
  overflow: hidden;
  border: 2px solid var(--border);
  border-radius: 10px;
}
.bar b {
  text-align: right;
}
.bar progress {
  position: absolute;
  z-index: -1;
  width: 100%;
  height: 100%;
  border: 0;
  background: none;
  appearance: none;
  transform-origin: left;
  animation: grow 400ms ease-out;
}
.bar progress::-webkit-progress-bar {
  background: none;
}
.bar progress::-webkit-progress-value {
  background: var(--primary-tint);
}
.bar progress::-moz-progress-bar {
  background: var(--primary-tint);
}
@keyframes grow {
  from {
    scale: 0 1;
  }
}

.message {
  display: grid;
  align-self: start;
  justify-items: start;
  gap: 4px;
  max-width: 88%;
  padding: 12px 16px;
}
.message.staff {
  align-self: end;
  border-color: transparent;
  background: var(--primary-tint);
}

.state {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 56px 24px;
  text-align: center;
}
.state :is(h1, h2) {
  font-size: 2rem;
}
.state p {
  max-width: 24rem;
  color: var(--text-muted);
}
.keycaps {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
}
.keycaps span {
  width: 52px;
  height: 52px;
  border: 2px solid var(--border);
  border-radius: 14px;
  box-shadow: 0 5px 0 var(--border);
}
.keycaps .keycap {
  display: grid;
  place-items: center;
  width: 92px;
  height: 88px;
  border: 0;
  border-radius: 24px;
  color: var(--on-primary);
  background: var(--primary);
  box-shadow: 0 8px 0 var(--primary-edge);
}
.keycap .icon {
  width: 40px;
  height: 40px;
}

dialog {
  width: 28rem;
  padding: 24px;
  border: 2px solid var(--border);
  border-radius: 20px;
  color: var(--text);
  background: var(--surface);
}
dialog h3 {
  font-size: 1.25rem;
}
dialog .actions {
  justify-content: end;
  margin-top: 8px;
}
::backdrop {
  background: rgb(14 28 43 / 60%);
}
