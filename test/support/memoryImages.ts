export function memoryImageFiles(names = []) {
  const files = new Map(names.map((name) => [name, '']));
  return {
    write: async (name, base64) => void files.set(name, base64),
    read: async (name) => new Uint8Array(Buffer.from(files.get(name), 'base64')),
    list: async () => [...files.keys()],
    remove: async (name) => void files.delete(name),
  };
}
