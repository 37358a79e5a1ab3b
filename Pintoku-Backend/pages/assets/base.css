@font-face {
  font-family: 'Zen Maru Gothic';
  font-weight: 500;
  font-display: swap;
  src: url('/assets/fonts/500Medium/ZenMaruGothic_500Medium.ttf');
}
@font-face {
  font-family: 'Zen Maru Gothic';
  font-weight: 700;
  font-display: swap;
  src: url('/assets/fonts/700Bold/ZenMaruGothic_700Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: #f8f9fa;
  color: #2d3748;
  font:
    500 16px/1.8 'Zen Maru Gothic',
    sans-serif;
  line-break: strict;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5em;
  font-weight: 700;
}

.brand img {
  width: 2.2em;
  padding: 0.25em;
  border-radius: 0.6em;
  background: #fff;
}

.banner {
  padding: 24px 16px 56px;
  border-radius: 0 0 30px 30px;
  background: #7e57c2;
  color: #fff;
  text-align: center;
}

.banner h1 {
  margin-top: 8px;
  font-size: 22px;
}

.card,
form {
  display: grid;
  gap: 16px;
}

.card {
  width: min(480px, 100% - 32px);
  margin: -36px auto 32px;
  padding: 24px;
  border-radius: 25px;
  background: #fff;
  box-shadow: 0 4px 16px #2d374814;
}

.notice {
  padding: 12px 16px;
  border-left: 4px solid #ff6b9a;
  border-radius: 14px;
  background: #fff5f7;
  font-size: 15px;
}

.error {
  border-color: #c92a2a;
  color: #c92a2a;
  font-weight: 700;
}

.footnote {
  color: #5f6c80;
  font-size: 14px;
}

label {
  display: grid;
  font-weight: 700;
}

input {
  width: 100%;
  padding: 10px 14px;
  border: 2px solid #e2e8f0;
  border-radius: 14px;
  background: #f7fafc;
  font: inherit;
}

.checkbox {
  grid-template-columns: 24px 1fr;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-weight: 500;
}

.checkbox input {
  height: 24px;
  accent-color: #cf2e66;
}

button {
  padding: 12px 24px;
  border: 0;
  border-radius: 16px;
  background: #cf2e66;
  color: #fff;
  font: inherit;
  font-weight: 700;
  white-space: nowrap;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

.danger {
  background: #c92a2a;
}
