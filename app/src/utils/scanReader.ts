/**
 * Separates the scans that arrive in one TextInput. A phone discards a clear when more keys have
 * arrived since, so the input's text may still start with scans that were already submitted.
 */
export function createScanReader() {
  let submittedText = '';

  function getPendingText(text: string): string {
    return text.startsWith(submittedText) ? text.slice(submittedText.length) : text;
  }

  return {
    getPendingText,
    /** Text that does not extend submittedText shows that the clear was applied. */
    trackChange(text: string): void {
      if (text === submittedText || !text.startsWith(submittedText)) {
        submittedText = '';
      }
    },
    markSubmitted(text: string): void {
      submittedText = text;
    },
  };
}
