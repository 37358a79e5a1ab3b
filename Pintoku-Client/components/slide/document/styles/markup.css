.phrase {
  display: inline-block;
  max-width: 100%;
  overflow-wrap: anywhere;
}
rt {
  font-size: max(0.5em, 8px);
  font-weight: 500;
  line-height: 1;
  transform: translateY(0.3em);
}
.phoneNumber {
  margin-inline: 0.15em;
  color: var(--primaryInk);
  font-size: 1.25em;
  white-space: nowrap;
}
.prominentText {
  display: block;
  flex: 1;
  min-width: 0;
  padding-block: 0.15em;
  line-height: 1.6;
}

.katex {
  font-family: ZenMaruDigits, KaTeX_Main, ZenMaruGothic, serif;
  font-size: 1.06em;
  font-weight: inherit;
}
.katex .katex-base {
  margin-block: 0.1em;
}
/* KaTeX never breaks inside a coloured span, however long it is. */
.katex .katex-base:has(> .mark) {
  width: auto;
  max-width: 100%;
  white-space: normal;
}
.katex-base > :not(.mark),
.mark > * {
  white-space: nowrap;
}
/* A strike must not reach the digit beside it. */
.katex .cancel-pad {
  padding: 0;
}
.katex .cancel-lap {
  margin: 0;
}
.katex .text,
.katex .mathrm,
.katex .cjk_fallback {
  font-family: ZenMaruGothic, sans-serif;
}
/* KaTeX's letters are smaller and lighter than the digits beside them. */
.katex .mathnormal {
  font-size: 1.12em;
  font-weight: 400;
  line-height: 1;
  -webkit-text-stroke: 0.018em;
}
.katex .mbin,
.katex .mrel,
.katex .mopen,
.katex .mclose {
  -webkit-text-stroke: 0.018em;
}
.katex svg line {
  stroke: var(--primaryInk);
  stroke-width: 0.08em;
}
.markA {
  color: var(--primaryInk);
}
.markB {
  color: var(--secondaryInk);
}
.markC {
  color: var(--accentInk);
}
.katex .blank .katex-rule {
  margin-inline: 0.14em;
  border-color: var(--highlight);
  border-radius: 0.1em;
  background: var(--highlight);
  box-shadow: 0 0 0 0.08em currentColor;
}
