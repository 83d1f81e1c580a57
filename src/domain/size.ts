/** Returns the centimetres of text such as "12,5" or "12 cm", or undefined when `text` is not a size. */
export function parseSizeInput(text: string): number | undefined {
  const digits = /^\s*(\d+([.,]\d*)?)\s*(cm)?\s*$/i.exec(text)?.[1];
  return digits ? Number(digits.replace(',', '.')) : undefined;
}
