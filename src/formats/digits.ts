/** Full-width, Arabic and Persian figures as ASCII. The last hex digit of their code is their value. */
export function withAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.');
}
