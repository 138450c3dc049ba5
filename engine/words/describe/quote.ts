export const quote = (text: string) => `«${text}»`;

/** A root as it is printed, with its letters apart. */
export function spaceOut(root: string): string {
  let spaced = root.slice(0, 1);
  for (let i = 1; i < root.length; i++) spaced += ` ${root[i]}`;
  return spaced;
}
