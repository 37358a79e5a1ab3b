.exercise {
  display: flex;
  flex-direction: column;
  gap: clamp(6px, 5vh - 6px, 30px);
  padding: clamp(8px, 5vh - 4px, 32px) 1rem 0.85rem;
}
.prompt {
  display: flex;
  align-items: center;
}
.prompt .iconButton {
  margin-inline: -4px -12px;
  color: var(--secondaryStrong);
}

.field,
.choices button {
  border: 2px solid var(--line);
  border-radius: 14px;
  background: var(--input);
}
.field {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 3.6rem;
  padding-inline: 12px;
}
.field[data-editable='true'] {
  border-color: var(--secondaryStrong);
}
:is(.field, .choices button)[data-status='incorrect'] {
  border-color: var(--error);
}
:is(.field, .choices button)[data-status='correct'] {
  border-color: var(--secondaryStrong);
  background: var(--pastelGreen);
}
.fieldValue {
  flex: 1;
  min-width: 0;
  /* Holds the cursor's overhang, which would scroll a root's bar out of view. */
  padding-block: 0.2em;
  overflow: auto hidden;
  font-size: 1.6rem;
  font-weight: 700;
  line-height: 1.4;
  overflow-wrap: anywhere;
  text-align: center;
  white-space: pre-wrap;
}
.fieldUnit {
  font-weight: 700;
}
.editor > .field {
  flex: 1 0 auto;
  align-items: flex-start;
  padding-block: 10px;
  background: var(--surface);
}
.editor .fieldValue {
  font-size: 1.35rem;
  font-weight: 500;
  line-height: 1.7;
  text-align: start;
}

.editor[data-short='true'] .fieldValue {
  font-size: clamp(1.35rem, 11vh, 2.1rem);
}

.cursor {
  margin-inline: -1px;
  border-left: 2px solid var(--primaryText);
  scroll-margin: 24px;
  animation: blink 1.1s steps(1) infinite;
}
@keyframes blink {
  60% {
    border-color: transparent;
  }
}
.operator {
  padding-inline: 0.12em;
  font-family: KaTeX_Main, ZenMaruGothic, serif;
  font-weight: 700;
  line-height: 1;
}
.variable {
  font:
    italic 400 1.15em / 1 KaTeX_Math,
    serif;
  -webkit-text-stroke: 0.018em;
}
.slot {
  display: inline-block;
  line-height: 1.25;
  white-space: pre;
}
.slot.isEmpty {
  min-width: 1.05em;
  margin: 2px;
  border-radius: 4px;
  outline: 2px dashed var(--line);
  outline-offset: -2px;
  line-height: 1.1;
  text-align: center;
}
.slot.isEmpty::before {
  content: '\200b';
}
.fraction {
  display: inline-flex;
  flex-direction: column;
  align-items: center;
  margin-inline: 0.12em;
  vertical-align: middle;
}
.fraction::before {
  content: '';
  align-self: stretch;
  order: 1;
  border-top: 2px solid;
}
.fraction > .slot {
  padding-inline: 0.2em;
}
.fraction > :last-child {
  order: 2;
}
.root {
  position: relative;
  display: inline-block;
  padding-left: 0.65em;
}
.root > svg {
  position: absolute;
  top: 1px;
  left: 0.05em;
  width: 0.6em;
  height: 100%;
  overflow: visible;
}
.root > svg path {
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}
.root::after {
  content: '';
  position: absolute;
  inset: 0 0 auto 0.62em;
  border-top: 2px solid;
}
sup {
  font-size: 0.65em;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.choices button {
  flex: 1 1 auto;
  min-height: 3.2rem;
  padding: 4px 14px;
  font-size: 1.2rem;
}

.feedback {
  position: relative;
  padding: 8px 12px;
  border-left: 4px solid var(--edge, var(--primary));
  border-radius: 14px;
  background: var(--fill, var(--info));
  font-size: 0.94em;
  animation: rise 0.2s ease-out;
}
.feedback h2 {
  display: flex;
  align-items: center;
  gap: 6px;
  padding-right: 30px;
  color: var(--ink, var(--text));
  font-size: 1.05rem;
}
.feedback > .iconButton {
  position: absolute;
  top: 1px;
  right: 2px;
  color: var(--secondaryInk);
}
.feedback .actions {
  justify-content: flex-end;
  margin-block: -4px -8px;
}
.feedback .linkButton {
  color: var(--primaryInk);
}
.feedback .hanamaru {
  width: 2.8rem;
}
.feedback[data-kind='incorrect'] {
  --ink: var(--error);
}
.feedback[data-kind='correct'] {
  --edge: var(--secondary);
  --fill: var(--pastelGreen);
  --ink: var(--secondaryInk);
}
.feedback[data-kind='correct'] h2 {
  font-size: 1.3rem;
}
.feedback[data-kind='hint'] {
  --edge: var(--accent);
  --fill: var(--pastelYellow);
  --ink: var(--accentInk);
}
.feedback[data-kind='solution'] {
  --edge: var(--secondary);
  --fill: var(--surface);
  --ink: var(--secondaryInk);
}
.feedback .result {
  margin-block: 6px;
  padding-block: 6px;
}
