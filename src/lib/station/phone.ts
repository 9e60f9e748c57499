const VISIBLE_DIGIT_COUNT = 4;

/** Returns the only digits of a partner's number that the screen shows. */
export function getVisibleDigits(phone: string): string {
  return phone.replace(/\D/g, "").slice(-VISIBLE_DIGIT_COUNT);
}
