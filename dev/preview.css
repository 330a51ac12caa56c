/* A multiline input grows with its text on a phone. A browser fixes it at two rows by default. */
textarea {
  field-sizing: content;
}
