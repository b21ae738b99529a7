// On Hermes, `toLocaleString` builds a native formatter on every call.
const NUMBER_FORMAT = new Intl.NumberFormat('en-IN');

/** Example: "1,20,400". */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Examples: "1 entry", "1,204 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns whether `text` contains every word of `searchText`, in any order and letter case. */
export function containsWords(text: string, searchText: string): boolean {
  const lowercaseText = text.toLowerCase();
  const words = searchText.toLowerCase().split(/\s+/);
  return words.every((word) => lowercaseText.includes(word));
}

/** Example: "+919876543210" becomes "+91 98765 43210". */
export function formatMobile(mobile: string): string {
  return mobile.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
