.problem {
  display: flex;
  align-items: center;
  padding-left: 12px;
  border-left: 4px solid var(--primary);
  border-radius: 14px;
  background: var(--info);
  font-size: 0.95rem;
  line-height: 1.6;
}
.problem > :first-child {
  position: relative;
  flex: 1;
  min-width: 0;
  margin-block: 5px;
}
.problem:not(.isExpanded) p {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: var(--problemLineCount);
}
.problem.isExpanded {
  padding-right: 10px;
}
.problem.isExpanded p {
  max-height: 55vh;
  overflow: hidden auto;
  font-size: 1.05rem;
}
.problem .phrase:only-child {
  font-size: 1.15em;
}
.problem .phrase:has(.mfrac, .mtable) {
  font-size: 0.92em;
}
.isExpanded .problemLabel {
  display: block;
}
.problemLabel {
  margin-right: 0.5em;
  color: var(--primaryText);
  font-size: 0.85rem;
  font-weight: 700;
}
.problemActions {
  display: flex;
  flex-direction: column;
  align-items: flex-end;
}

.page > .slide {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: hidden;
  --badge: var(--pastelYellow);
}
.slide[data-step='solution'] {
  --badge: var(--pastelBlue);
}
.slide[data-step='answer'] {
  --badge: var(--pastelGreen);
}
.slide[data-turn='forward'] {
  animation: turn 0.22s ease-out;
  --turnOffset: 36px;
}
.slide[data-turn='backward'] {
  animation: turn 0.22s ease-out;
  --turnOffset: -36px;
}
@keyframes turn {
  from {
    transform: translateX(var(--turnOffset));
  }
}

.slideScroller {
  display: flex;
  flex: 1;
  flex-direction: column;
  /* fitSlide sets --compression. The figure starts to shrink once the text is nearly at its smallest. */
  --textExpansion: max(0, 1 - var(--compression, 0) / 0.7);
  /* Falls from 1 to 0 as the system's text grows: large text keeps its figure whole. */
  --figureShrinkFactor: clamp(0, (1.3 - var(--fontScale, 1)) / 0.3, 1);
  --figureCompression: max(
    0,
    (var(--compression, 0) - 0.4) / 0.6 * var(--figureShrinkFactor)
  );
  --gap: calc(4px + 5px * var(--textExpansion));
  gap: var(--gap);
  scroll-behavior: smooth;
  padding: calc(0.5rem + 0.35rem * var(--textExpansion)) 1rem
    calc(0.3rem + 0.3rem * var(--textExpansion));
  font-size: calc(1rem + (1.1em - 1rem) * var(--textExpansion));
  line-height: calc(1.5 + 0.3 * var(--textExpansion));
  /* The first layer scrolls with the content and hides the shadow at its end. */
  background:
    linear-gradient(transparent, var(--surface) 50%) bottom / 100% 32px
      no-repeat local,
    linear-gradient(transparent, var(--border)) bottom / 100% 14px no-repeat;
}
.slideScroller > * {
  flex: none;
}
/* Spreads a short slide over a tall card, and takes no room on a full one. */
.slideScroller > .spacer {
  flex: 1 0 0;
  max-height: 3vh;
  margin-block: calc(var(--gap) / -2);
}
.slideScroller > .chipButton {
  align-self: center;
  padding-inline: 22px;
  border-color: var(--primaryStrong);
  background: var(--primaryStrong);
  color: var(--onStrong);
  font-size: 1.05rem;
}
.scrollEnd,
.scrollHint {
  margin-top: calc(-1 * var(--gap));
}
.scrollHint {
  position: sticky;
  bottom: 0;
}
.scrollHint .icon {
  position: absolute;
  right: -14px;
  bottom: -9px;
  width: 44px;
  height: 44px;
  border: 6px solid transparent;
  border-radius: 50%;
  background: var(--secondary) padding-box;
  color: var(--onBright);
}
.isVisuallyHidden {
  position: absolute;
  clip-path: inset(50%);
}
.slide header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 2px 10px;
}
.slide h1 {
  max-width: 100%;
  font-size: calc(1.05rem + 0.25rem * var(--textExpansion));
  line-height: 1.5;
}
.badge {
  padding: 3px 12px 3px 9px;
  border-radius: 2em;
  background: var(--badge);
  font-size: 0.9rem;
  font-weight: 700;
  line-height: 1.6;
  white-space: nowrap;
}
.badge .icon,
.checkLabel .icon {
  margin-right: 0.2em;
  vertical-align: -0.25em;
}
.notice {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--textMuted);
  font-size: 0.82rem;
  line-height: 1.5;
}

.captions {
  display: flex;
  gap: 8px;
  margin-top: auto;
  padding: 6px 12px;
  border-radius: 14px;
  background: var(--input);
  color: var(--textSecondary);
  font-size: 1rem;
  line-height: 1.4;
}
.captions > .icon {
  margin-top: 0.55em;
  color: var(--textMuted);
}
.sentences {
  position: relative;
  flex: 1;
  min-width: 0;
}
/* Equal line heights with and without ruby, so that the window holds whole lines. */
.sentences .phrase {
  padding-top: 0.6em;
  line-height: 1.4;
}

.captions.hasAudio {
  padding-block: 0 6px;
  border-top: 1px solid var(--border);
  border-radius: 0;
  font-size: 0.9rem;
}
.hasAudio .sentences {
  height: 4.1em;
  overflow: hidden auto;
  scroll-behavior: smooth;
  scrollbar-width: none;
  touch-action: pan-y;
}
.sentences [aria-current='true'] {
  border-radius: 5px;
  background: var(--highlight);
  box-decoration-break: clone;
  color: var(--text);
}

.result {
  position: relative;
  padding: calc(0.6vh + 2vh * var(--textExpansion, 1)) 1rem;
  border-radius: 18px;
  background: var(--pastelGreen);
  font-weight: 700;
  animation: rise 0.4s ease-out;
}
.result p {
  display: flex;
  align-items: baseline;
  gap: 8px;
}
.resultLabel {
  flex: none;
  min-width: 3em;
  color: var(--secondaryInk);
  font-size: 0.95rem;
}
.result .hanamaru {
  position: absolute;
  top: -2.7rem;
  right: -0.3rem;
  width: 3.7rem;
}
.check > :last-child {
  display: inline-block;
  max-width: 100%;
}
.check,
.takeaway {
  font-size: 0.94em;
}
.checkLabel {
  margin-right: 0.3em;
  color: var(--secondaryStrong);
  font-weight: 700;
}
.takeaway {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: var(--gap, 8px) 12px;
  border-radius: 14px;
  background: var(--pastelYellow);
  font-weight: 700;
}
.takeaway > .icon {
  color: var(--accentStrong);
}

@media (min-height: 560px) {
  .hasAudio .sentences:has(.mfrac) {
    height: 5.2em;
  }
}
@media (min-height: 800px) {
  .slideScroller > .spacer {
    max-height: 8vh;
  }
}
@media (max-height: 480px) {
  .page {
    gap: 6px;
    padding: 6px 12px 4px;
  }
  .slideScroller {
    padding-inline: 0.8rem;
  }
  .captions.hasAudio {
    padding-bottom: 4px;
  }
  .hasAudio .sentences {
    height: 2.1em;
  }
  .hasAudio .sentences:has(.mfrac) {
    height: 2.9em;
  }
  .hasAudio .sentences:has(.mfrac) .phrase {
    padding-top: 0;
    line-height: 2.9;
  }
}
@media (max-height: 320px) {
  /* Above the keypad, the line with the □ matters more than the problem. */
  .problem:has(+ .slide .field) {
    display: none;
  }
  .slide .field {
    min-height: 3rem;
  }
  .problem.isExpanded p {
    max-height: calc(100vh - 24px);
  }
  .problem.isExpanded + .slide {
    visibility: hidden;
  }
}
