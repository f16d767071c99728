/* React Native's defaults. :where() lets any style override them. */

:where(.box, .span) {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
}

:where(.box) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.press-target) {
  appearance: none;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

:where(.press-target:active, .press-target[data-touched]) {
  opacity: 0.6;
}

:where(.press-target:disabled) {
  cursor: default;
}

:where(.span) {
  /* A Hebrew or Arabic name reads from the right. */
  unicode-bidi: plaintext;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line, .few-lines) {
  max-width: 100%;
  min-width: 0;
  overflow: clip;
  text-overflow: ellipsis;
}

:where(.one-line) {
  white-space: nowrap;
}

:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

/* A note's field grows with its text. */
:where(textarea) {
  field-sizing: content;
  max-height: 40vh;
}
