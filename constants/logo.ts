/** A rising sun over lines of a brief, on a 96 by 96 grid. */
export const logoPaths = {
  sun: 'M26 54a22 22 0 0 1 44 0z',
  lines: 'M48 13v9M19 25l6.4 6.4M77 25l-6.4 6.4M8 51.5h8M80 51.5h8M14 63h68M27 73h42M40 83h16',
} as const;
