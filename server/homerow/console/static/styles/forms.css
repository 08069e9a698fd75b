.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 46px;
  margin-bottom: 4px;
  padding: 0 20px;
  border-radius: 12px;
  color: var(--on-primary);
  background: var(--primary);
  box-shadow: 0 4px 0 var(--primary-edge);
  font: 1.375rem var(--heading-font);
  text-transform: uppercase;
  white-space: nowrap;
}
.button.secondary {
  border: 2px solid var(--primary);
  color: var(--primary);
  background: var(--surface);
  box-shadow: 0 4px 0 var(--primary);
}
.button.destructive {
  background: var(--danger);
  box-shadow: 0 4px 0 color-mix(in srgb, var(--danger) 65%, black);
}
.button:hover {
  filter: brightness(1.08);
}
.button:active {
  translate: 0 4px;
  box-shadow: none;
}
[aria-busy]::before {
  content: "";
  width: 1rem;
  height: 1rem;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.link {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-width: var(--touch-target);
  min-height: var(--touch-target);
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 700;
}
.link:hover {
  text-decoration: underline;
}
.link.destructive {
  color: var(--danger);
}
.link.back {
  margin: -12px 0 0 -6px;
}

.fields {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px;
  margin-bottom: 8px;
}
.field {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.fields .field {
  grid-column: span 2;
}
.field-label,
legend {
  display: flex;
  justify-content: space-between;
  margin-bottom: 6px;
  padding: 0;
  font-size: 0.875rem;
  line-height: 1.25rem;
}
.field-label label,
legend {
  font-weight: 700;
}
.field p {
  margin-top: 6px;
}
.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 700;
}
input,
select,
textarea {
  display: block;
  width: 100%;
  height: 3rem;
  padding: 0 12px;
  border: 2px solid var(--primary);
  border-radius: 10px;
  color: var(--text);
  background: var(--surface);
  font: inherit;
  scroll-margin-block: 6rem;
}
textarea {
  height: auto;
  min-height: 7.5rem;
  max-height: 70dvh;
  padding: 12px;
  resize: vertical;
  field-sizing: content;
}
:is(input, select, textarea):focus-visible {
  outline-color: var(--accent);
  outline-offset: 0;
}
::placeholder {
  color: var(--text-muted);
}
[aria-invalid] {
  border-color: var(--danger);
}
[type="file"] {
  height: auto;
  padding: 16px;
  border-style: dashed;
}
::file-selector-button {
  min-height: var(--touch-target);
  margin-right: 12px;
  padding: 0 16px;
  border: 0;
  border-radius: 10px;
  color: var(--primary);
  background: var(--primary-tint);
  font: 700 0.875rem var(--body-font);
  cursor: pointer;
}
.code {
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.14em;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--touch-target);
  padding-block: 8px;
  cursor: pointer;
}
.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--primary);
}
.checklist {
  max-height: 17rem;
  padding: 4px 12px 10px;
  overflow-y: auto;
  border: 2px solid var(--border);
  border-radius: 10px;
}

.search {
  position: relative;
  flex: 1 1 16rem;
}
.search input {
  height: var(--touch-target);
  padding-right: var(--touch-target);
  border-color: var(--border);
}
.search button {
  position: absolute;
  inset: 0 0 0 auto;
  display: grid;
  place-items: center;
  width: var(--touch-target);
  color: var(--primary);
}
.filters {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 12px;
  width: 100%;
}
.filters :is(input, select) {
  padding-inline: 8px;
}
.filters .button {
  grid-column: span 2;
}

@media (min-width: 40rem) {
  .fields .field:has(select, [type^="date"], [type="number"]) {
    grid-column: span 1;
  }
  .search {
    flex: 0 1 20rem;
  }
}

@media (min-width: 70rem) {
  .filters {
    grid-template-columns: 2fr 1fr 1fr 1fr auto;
  }
  .filters .button {
    grid-column: auto;
    margin-top: 1.5rem;
  }
}
