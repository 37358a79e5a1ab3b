@import 'katex/dist/katex.css';
@import './base.css';
@import './markup.css';
@import './figure.css';
@import './controls.css';
@import './slide.css';
@import './answer.css';
@import './chat.css';
