.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.label {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

legend.label {
  margin-bottom: 6px;
}

.label span {
  font-weight: 400;
}

.input {
  width: 100%;
  min-width: 0;
  min-height: 50px;
  padding: 12px 14px;
  border: 1px solid var(--field-line);
  border-radius: var(--radius-field);
  background: var(--surface);
}

.input::placeholder {
  color: var(--muted);
  opacity: 0.85;
}

.input:focus {
  border-color: var(--primary-text);
  outline: 1px solid var(--primary-text);
  outline-offset: 0;
}

.input[aria-invalid='true'] {
  border-color: var(--danger);
  outline: 1px solid var(--danger);
}

textarea.input {
  resize: vertical;
}

.input-group {
  display: flex;
  gap: 8px;
}

.input-group .button {
  flex: none;
  min-height: 50px;
}

.select {
  position: relative;
}

.select .input {
  padding-right: 44px;
  appearance: none;
  text-overflow: ellipsis;
}

.select .icon {
  position: absolute;
  top: 15px;
  right: 14px;
  pointer-events: none;
}

.hint,
.field-error {
  color: var(--muted);
  font-size: 0.8125rem;
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-weight: 600;
}

.field-error .icon {
  margin-top: 2px;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-size: 0.875rem;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--primary-text);
}

.radio-card {
  position: relative;
  display: block;
  cursor: pointer;
}

.radio-card input {
  position: absolute;
  top: 50%;
  left: 14px;
  width: 24px;
  height: 24px;
  margin: -12px 0 0;
  border: 1.5px solid var(--field-line);
  border-radius: 50%;
  appearance: none;
}

.radio-card input:checked {
  border: 7px solid var(--primary-text);
}

.radio-card-body {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 54px;
  padding: 10px 16px 10px 50px;
  border: 1px solid var(--line);
  border-radius: var(--radius-field);
  background: var(--surface);
  font-weight: 600;
  line-height: 1.35;
}

.radio-card-body .hint {
  display: block;
  font-weight: 400;
}

.radio-card:hover .radio-card-body {
  border-color: var(--field-line);
}

.radio-card input:checked + .radio-card-body {
  border-color: var(--primary-text);
  background: var(--primary-tint);
  box-shadow: 0 0 0 1px var(--primary-text);
}

form:has([name='paymentMethod'][value='card']:checked) .mpesa-only {
  display: none;
}

.disclosure summary {
  padding-block: 12px;
  font-size: 0.875rem;
  list-style: none;
}

.disclosure summary::-webkit-details-marker {
  display: none;
}

.disclosure summary::after {
  content: '';
  display: inline-block;
  width: 7px;
  height: 7px;
  margin-left: 10px;
  border: solid;
  border-width: 0 2px 2px 0;
  transform: translateY(-3px) rotate(45deg);
}

.disclosure[open] > summary::after {
  transform: rotate(-135deg);
}
