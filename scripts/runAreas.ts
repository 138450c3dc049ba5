/** Runs the areas named on the command line, or all of them, on the language data's folder. */
export async function runAreas(areas: Record<string, (dataDir: string) => unknown>): Promise<void> {
  const [dataDir, ...names] = process.argv.slice(2);
  if (!dataDir || names.some((name) => !(name in areas))) {
    console.error(`Give the data folder, then any of: ${Object.keys(areas).join(' ')}`);
    process.exit(2);
  }
  for (const name of names.length ? names : Object.keys(areas)) await areas[name](dataDir);
}
