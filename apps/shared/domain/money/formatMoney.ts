/** "1,234,567". `toLocaleString` is slow on Hermes and follows the device's locale. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "$4", "$4.50" or "$1,204,310" */
export function formatDollars(cents: number): string {
  const dollars = `$${formatInteger(Math.floor(cents / 100))}`;
  const remainder = cents % 100;
  return remainder === 0
    ? dollars
    : `${dollars}.${String(remainder).padStart(2, '0')}`;
}

export function formatPrice(priceCents: number | null): string {
  if (priceCents === null) {
    return 'Price at booth';
  }
  return priceCents === 0 ? 'Free' : formatDollars(priceCents);
}
