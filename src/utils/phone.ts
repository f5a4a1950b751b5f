/** Digit groups of the national format, most specific prefix first. */
const NUMBER_PATTERNS = [
  /^(02\d)(\d{4})(\d{4})$/,
  /^(011\d|01\d1|0[389]\d\d)(\d{3})(\d{4})$/,
  /^(0\d{4})(\d+)$/,
];

/** Formats a UK number in E.164 form: "+441134960000" gives "0113 496 0000". */
export function formatPhoneNumber(phoneNumber: string): string {
  const digits = phoneNumber.replace(/^\+44/, '0');
  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(digits)).find(
    Boolean,
  );
  return match ? match.slice(1).join(' ') : phoneNumber;
}
