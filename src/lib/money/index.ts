export { getCurrencySymbol } from './currencies';
export { formatPrice, formatPriceInput } from './formatPrice';
export { parsePrice } from './parsePrice';
