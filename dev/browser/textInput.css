/* A native multiline TextInput grows with its content, and a textarea by default does not. */
textarea {
  field-sizing: content;
}
