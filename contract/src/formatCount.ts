/** Example: "1 vote", "1,200 votes". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
}
