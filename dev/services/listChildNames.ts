/** Lists the direct children of `directory` in a store that has only file paths. */
export function listChildNames(filePaths: readonly string[], directory: string): string[] {
  const prefix = `${directory}/`;
  const relativePaths = filePaths.filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
  return [...new Set(relativePaths.map((path) => path.replace(/\/.*/, '')))];
}
