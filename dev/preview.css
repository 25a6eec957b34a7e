/* Android draws no focus outline or resize handle on a text field, and its scrollbars take no space. */
#root :is(input, textarea) {
  outline: none;
  resize: none;
}

/* A multiline field grows with its text, as on Android. */
#root textarea {
  field-sizing: content;
}

/* react-native-web gives single-line text a maximum width of 100%, which overrides its class. */
#root [dir='auto'][class*='max-w-'] {
  max-width: revert-layer !important;
}

/* react-native-web ignores a text field's `selectionColor`. */
#root ::selection {
  background: color-mix(in srgb, var(--color-primary) 35%, transparent);
}

/* A browser scrolls a clipped view, such as a sheet's container, to reveal a child. Android does not. */
#root div:is([style*='overflow: hidden'], .overflow-hidden) {
  overflow: clip !important;
}

/* A covered screen keeps its size, as on Android. At zero height, its sheets lose their position. */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#root * {
  scrollbar-width: none;
}

#stand-ins {
  position: fixed;
  top: 60px;
  right: 8px;
  padding: 4px 12px;
  border-radius: 8px;
  background: #1d2b3a;
  color: #fff;
  color-scheme: dark;
  font: 13px sans-serif;
}

#stand-ins label {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  margin: 8px 0;
}

#stand-ins select {
  background: #33475c;
}
