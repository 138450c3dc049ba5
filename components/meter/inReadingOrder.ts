/** A pattern of `/` and `0` forced right to left; left alone, its digits would be reordered. */
export const inReadingOrder = (pattern: string) => `\u202E${pattern}\u202C`;
