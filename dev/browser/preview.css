/* A phone aligns text with the layout, and mirrors `text-left` and `text-right`. */
html[dir='rtl'] :is([dir='auto'], .text-left):not(.text-center, .text-right, input, textarea) {
  text-align: right;
}

html[dir='rtl'] .text-right:not(input, textarea) {
  text-align: left;
}

/* A phone draws no focus ring around a field, and no permanent scrollbar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A phone grows a multiline field with its text. */
textarea {
  field-sizing: content;
}
