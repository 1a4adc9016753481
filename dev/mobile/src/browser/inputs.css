/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}
