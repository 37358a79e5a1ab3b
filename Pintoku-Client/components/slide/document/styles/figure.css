.figureArea {
  display: flex;
  justify-content: center;
  margin-inline: -8px;
}
/* The height that the text makes room for before the figure is drawn. */
.figureArea.isPending {
  height: 180px;
}
.slideScroller > .figureArea.isMeasured {
  flex: 1000 1 0;
  min-height: 0;
}
figure {
  --scale: calc(1 - var(--maxReduction) * var(--figureCompression, 0));
  flex: none;
  width: calc(var(--width) * var(--scale));
  height: calc(var(--height) * var(--scale));
  overflow: hidden;
}
.drawing {
  position: relative;
  scale: var(--scale);
  transform-origin: 0 0;
}
.drawing > svg {
  display: block;
  width: 100%;
  height: 100%;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.label {
  position: absolute;
  border-radius: 4px;
  font-weight: 700;
  line-height: 1.15;
  text-align: center;
  text-wrap: wrap;
}
.label .phrase {
  overflow-wrap: normal;
  word-break: keep-all;
}
.label .katex {
  line-height: 1.1;
}
.label .katex .katex-base {
  margin-block: 0;
}
.label.hasBackdrop {
  background: var(--surface);
}
.label.isHighlighted {
  background: var(--highlight);
  box-shadow: 0 0 0 0.16em var(--highlight);
}
.label.isMeasured {
  top: 0;
  width: max-content;
  min-width: min-content;
  visibility: hidden;
}
.label.isMeasured .katex-mathml {
  display: none;
}
.label.isVertical {
  writing-mode: vertical-rl;
  text-orientation: upright;
  white-space: nowrap;
}
.label.isVertical rt {
  transform: translateX(-0.3em);
}
