/** A web address from what people paste: a bare site name, or a `feed:` link from another reader. */
export function feedAddress(typed: string): string {
  const address = typed
    .trim()
    .replace(/^<(.*)>$/, '$1')
    .replace(/^feed:(\/\/)?/i, '');
  return /^[a-z][a-z\d+-]*:(?!\d)/i.test(address) ? address : `https://${address}`;
}
