const NEPALI_DIGITS = '०१२३४५६७८९';

export function toLatinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(NEPALI_DIGITS.indexOf(digit)));
}

export function toNepaliDigits(text: string): string {
  return text.replace(/[0-9]/g, (digit) => NEPALI_DIGITS[Number(digit)]);
}
