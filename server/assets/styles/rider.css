.rider-due {
  padding: 20px;
  border-radius: var(--radius-card);
  background: #0a0a0a;
  color: #fff;
}

.rider-due-paid,
.rider-due-free {
  background: var(--success);
}

.rider-due-unconfirmed {
  background: var(--warning);
}

.rider-due h1 {
  font-size: clamp(1.75rem, 10vw, 2.75rem);
  line-height: 1.15;
}

.rider-due h1 span {
  display: block;
  margin-bottom: 4px;
  font-size: 1rem;
  font-weight: 400;
  letter-spacing: 0;
  line-height: 1.5;
}

.rider-due summary {
  display: block;
  padding-block: 12px;
  color: #fcd34d;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: underline;
  text-underline-offset: 3px;
  outline-color: #fcd34d;
}

.rider-due details:not([open]) {
  margin-bottom: -8px;
}

.rider-due form {
  margin: 0 -8px -8px;
  color: var(--text);
}

.rider-buyer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.rider-buyer h2 {
  margin-bottom: 2px;
  font-size: 1.25rem;
}

.rider-call {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--success-fill);
  color: var(--success);
}

.rider-call:active {
  transform: scale(0.97);
}

.rider-items {
  padding-block: 16px;
  border-block: 1px solid var(--line);
}

.rider-items .item-title {
  font-weight: 400;
}

.rider-photo {
  display: flex;
  align-items: center;
  border: 1px dashed var(--field-line);
  border-radius: var(--radius-field);
  color: var(--muted);
  font-size: 0.875rem;
}

.rider-photo:has(input:focus-visible) {
  outline: 2px solid var(--primary-text);
}

.rider-photo label {
  position: relative;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-width: 0;
  min-height: 72px;
  padding: 10px;
  cursor: pointer;
}

.rider-photo input {
  max-width: 100%;
}

.rider-photo[data-state] input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.rider-photo img {
  width: 72px;
  height: 72px;
  border-radius: 8px;
}

.rider-photo[data-state='chosen'] {
  padding-right: 6px;
  border-style: solid;
}

.rider-photo[data-state='chosen'] label {
  flex-wrap: nowrap;
  justify-content: start;
}

.rider-photo:not([data-state='chosen']) .rider-photo-chosen,
.rider-photo[data-state='chosen'] :is(.rider-photo-empty, label .icon) {
  display: none;
}

#delivered-form .button {
  min-height: 58px;
  margin-top: 12px;
  font-size: 1.125rem;
}

.rider-failure {
  margin-top: -8px;
}

.rider-failure summary {
  display: flex;
}

.rider-failure summary::-webkit-details-marker,
.rider-due summary::-webkit-details-marker {
  display: none;
}

.rider-failure form .button {
  border-color: var(--danger);
}

#delivered-form:has([value='kept']:not(:checked)) .field {
  display: none;
}
