@page {
  size: A4;
  margin: 12mm;
}

.toolbar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  max-width: 210mm;
  margin: auto;
  padding: 16px;
}

/* Every length inside a sheet is in em, so that a phone shows the whole page. */
.sheet {
  display: flex;
  flex-direction: column;
  width: 40em;
  min-height: 56em;
  margin: auto;
  background: #fff;
  font-size: 4.6mm;
}

.sheet header {
  display: flex;
  align-items: end;
  justify-content: space-between;
  gap: 1em;
  padding-bottom: 0.5em;
  border-bottom: 0.2em solid #ff6b9a;
}

.sheet h1 {
  font-size: 1.4em;
}

.sheet footer {
  justify-content: end;
  padding-top: 0.5em;
  font-size: 0.8em;
}

.grade {
  color: #4a5568;
  font-size: 0.85em;
}

.fields {
  display: flex;
  flex: none;
  gap: 1em;
  font-size: 0.85em;
}

.fields span {
  border-bottom: 1px solid #4a5568;
}

.fields span:last-child {
  width: 13em;
}

ol {
  display: grid;
  flex: 1;
  grid-auto-rows: 1fr;
  column-gap: 1.5em;
  padding: 0;
  list-style: none;
  counter-reset: problem;
}

.columns2 {
  grid-template-columns: 1fr 1fr;
}

li {
  position: relative;
  display: flex;
  flex-direction: column;
  min-width: 0;
  padding: 0.5em 0 0.5em 2.2em;
  border-bottom: 1px dashed #a0aec0;
  line-height: 2;
  counter-increment: problem;
}

li::before {
  content: counter(problem);
  position: absolute;
  top: 0.95em;
  left: 0;
  width: 1.9em;
  border: 1px solid;
  border-radius: 50%;
  font-size: 0.8em;
  font-weight: 700;
  line-height: 1.9;
  text-align: center;
}

.answerLine {
  min-width: 9em;
  margin: auto 0 0 auto;
  border-bottom: 1px solid #4a5568;
}

.question {
  color: #4a5568;
  font-size: 0.85em;
}

.answer {
  padding-bottom: 0.2em;
  color: #cf2e66;
  font-size: 1.15em;
  font-weight: 700;
  text-align: center;
}

@media screen {
  .sheet {
    box-sizing: content-box;
    margin-bottom: 2em;
    padding: 2.5em;
    box-shadow: 0 4px 16px #2d374822;
    font-size: min(4.6mm, 2.1vw);
  }
}

@media print {
  body {
    background: none;
  }

  .toolbar {
    display: none;
  }

  .sheet + .sheet {
    break-before: page;
  }
}
