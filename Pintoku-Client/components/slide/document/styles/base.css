@font-face {
  font-family: ZenMaruGothic;
  font-weight: 500;
  src: url('@expo-google-fonts/zen-maru-gothic/500Medium/ZenMaruGothic_500Medium.ttf');
}
@font-face {
  font-family: ZenMaruGothic;
  font-weight: 700;
  src: url('@expo-google-fonts/zen-maru-gothic/700Bold/ZenMaruGothic_700Bold.ttf');
}
/* A number looks the same in a formula as in the sentence around it. */
@font-face {
  font-family: ZenMaruDigits;
  font-weight: 500;
  src: url('@expo-google-fonts/zen-maru-gothic/500Medium/ZenMaruGothic_500Medium.ttf?digits');
}
@font-face {
  font-family: ZenMaruDigits;
  font-weight: 700;
  src: url('@expo-google-fonts/zen-maru-gothic/700Bold/ZenMaruGothic_700Bold.ttf?digits');
}

/* applyAppearance sets the theme's colours; these are the ones that only figures need. */
:root {
  --primarySolid: var(--primary);
  --primaryInk: #bd235a;
  --primarySoft: #ffe4ed;
  --secondarySolid: var(--secondary);
  --secondaryInk: #096f68;
  --secondarySoft: #d5f6f0;
  --accentSolid: var(--accent);
  --accentInk: #945600;
  --accentSoft: #ffeecb;
  --mutedSolid: #b9c4d3;
  --mutedInk: var(--textMuted);
  --mutedSoft: #f0f3f8;
  --highlight: #fff0a8;
  --line: #97a4b8;
  --grid: #e0e6ef;
  font-size: calc(var(--fontScale, 1) * clamp(15px, 10px + 1.55vw, 20px));
  -webkit-text-size-adjust: none;
}
:root[data-scheme='dark'] {
  --primaryInk: #ffa3c1;
  --primarySoft: #522a3c;
  --secondaryInk: var(--secondaryStrong);
  --secondarySoft: #1d4645;
  --accentInk: var(--accentStrong);
  --accentSoft: #4d3c1f;
  --mutedSolid: #66738a;
  --mutedSoft: #2d3547;
  --highlight: #4f4410;
  --line: #76839b;
  --grid: #363f54;
}

* {
  box-sizing: border-box;
}
html,
body,
#root {
  height: 100%;
}
body,
figure,
h1,
h2,
p {
  margin: 0;
}
body {
  position: relative;
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font:
    500 var(--bodyFontSize, 1rem) / 1.8 ZenMaruGothic,
    KaTeX_Main,
    sans-serif;
  font-synthesis: none;
  line-break: strict;
  text-wrap: pretty;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}
:focus-visible {
  outline: 2px solid var(--secondaryStrong);
  outline-offset: -2px;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 10px;
  height: 100%;
  padding: 8px 16px;
}
.page > * {
  flex: none;
}
/* Horizontal drags are left to the app, which turns the slide. */
.page,
.isScrollable {
  touch-action: pan-y;
}
.isScrollable {
  position: relative;
  overflow: hidden auto;
  overscroll-behavior: contain;
  scroll-padding: 8px;
  scrollbar-width: thin;
  scrollbar-color: var(--line) transparent;
}
.card {
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(26 32 44 / 8%);
}

@keyframes rise {
  from {
    transform: translateY(8px);
  }
}
@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    scroll-behavior: auto !important;
  }
}
