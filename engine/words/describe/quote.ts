export const quote = (text: string) => `«${text}»`;

/** A root as it is printed, with its letters apart. */
export const spaceOut = (root: string) => root.split('').join(' ');
