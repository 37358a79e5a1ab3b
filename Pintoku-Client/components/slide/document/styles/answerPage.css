.answerPage {
  gap: 12px;
  padding-block: 16px;
}
.answerPage .card,
.answerPage li {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.answerPage .card {
  padding: 1rem;
}
.answerPage .result {
  padding-block: 0.75rem;
}
.answerPage h1 {
  font-size: 1.15rem;
}
.answerPage ol {
  margin: 0;
  padding: 0;
  counter-reset: step;
}
.answerPage li {
  padding-block: 12px;
  border-top: 1px solid var(--border);
  counter-increment: step;
}
.answerPage li:last-child {
  padding-bottom: 0;
}
.answerPage h2 {
  display: flex;
  align-items: baseline;
  gap: 8px;
  font-size: 1.05rem;
}
.answerPage h2::before {
  content: counter(step);
  flex: none;
  width: 1.8em;
  border-radius: 50%;
  background: var(--parentTint);
  color: var(--parentText);
  text-align: center;
}
/* The page scrolls, so no height is left over to measure. */
.answerPage .figureArea.isMeasured {
  height: 200px;
}
.blankLabel {
  color: var(--accentInk);
  font-size: 0.9rem;
}
