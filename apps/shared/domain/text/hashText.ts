/** The last `length` base-36 digits of the 32-bit FNV-1a hash. Not for security. */
export function hashText(text: string, length: number): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36).padStart(length, '0').slice(-length);
}
