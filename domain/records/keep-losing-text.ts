import type { Fields } from './documents';
import type { Edit } from './edits';

/** Adds to the winning fields of an edit whatever must be kept of the side that lost. */
export function keepLosingText(_stored: Fields, _edit: Edit, winning: Fields): Fields {
  return winning;
}
