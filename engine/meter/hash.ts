/** Folds a number into a running 30-bit hash. Learned weights are addressed by these. */
export function mix(hash: number, value: number): number {
  const product = Math.imul((hash << 5) + (hash >>> 25) + hash, 0x2c1b3c6d) ^ value;
  const spread = Math.imul(product ^ (product >>> 15), 0x297a2d39);
  return (spread ^ (spread >>> 14)) & 0x3fffffff;
}

export function hashText(text: string): number {
  let hash = 0x11c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x1000193);
  return (hash ^ (hash >>> 15)) & 0x3fffffff;
}
