const ADDRESS = /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{N}_-]+(?:\.[\p{L}\p{N}_-]+)+$/u;
const LONGEST_ADDRESS = 254;

/** The addresses in typed or exported text, such as `Ann <Ann@a.org>; b@b.org`, and its other words. */
export function splitAddresses(text: string): { addresses: string[]; others: string[] } {
  const addresses = new Set<string>();
  const others: string[] = [];
  for (const part of text
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .split(/[\s,;:<>()[\]"“”]+/)) {
    const word = part.replace(/^'|['.]$/g, '');
    if (word.length <= LONGEST_ADDRESS && ADDRESS.test(word)) addresses.add(word);
    else if (word) others.push(word);
  }
  return { addresses: [...addresses], others };
}

/** True when the text holds something that was meant as an address and is not one. */
export function hasBrokenAddress(text: string): boolean {
  return splitAddresses(text.replace(/(^|[>,;\n])[^<>@]*<|mailto:/gi, '$1 ')).others.length > 0;
}
