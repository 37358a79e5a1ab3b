.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}
button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.3em;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 700;
  line-height: 1.4;
}
button:enabled,
[role='button'] {
  cursor: pointer;
}
button:enabled:active,
[role='button']:active {
  opacity: 0.6;
}
.iconButton {
  flex: none;
  font-size: 18px;
}
.linkButton {
  color: var(--primaryText);
  font-size: 0.95rem;
}
.chipButton {
  padding: 2px 16px;
  border: 2px solid var(--secondary);
  border-radius: 24px;
  background: var(--surface);
  color: var(--secondaryStrong);
  font-size: 0.95rem;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 16px;
}

.hanamaru {
  fill: none;
  stroke: var(--header);
  stroke-width: 4.5;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-dasharray: 1;
  animation: drawStroke 1.1s 0.2s ease-in-out backwards;
}
:root[data-scheme='dark'] .hanamaru {
  stroke: var(--primary);
}
@keyframes drawStroke {
  from {
    stroke-dashoffset: 1;
  }
}
