/** Typed to confirm a deletion, in every language. */
export const DELETE_WORD = 'DELETE';
