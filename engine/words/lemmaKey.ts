/** A vowelled dictionary form without the marks and hamza seats on which word lists differ. */
export function lemmaKey(lemma: string): string {
  return lemma
    .normalize('NFC')
    .replace(/^[ٱا][\u064F\u0650]?/, 'ا')
    .replace(/[\u0652\u0670]|[\u064B\u064E](?=[اىة])/g, '')
    .replace(/آ/g, 'ءا')
    .replace(/[أإؤئ]/g, 'ء')
    .replace(/ى/g, 'ا');
}
