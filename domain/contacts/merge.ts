import type { Contact } from '@/types/contact';

/** `kept` decides where the two differ, and `other` fills its gaps. No address or note is lost. */
export function mergedFields(kept: Contact, other: Contact): Partial<Contact> {
  const times = [kept.lastInteractionAt, other.lastInteractionAt].filter((at) => at !== null);
  return {
    name: kept.emails.includes(kept.name) ? other.name : kept.name,
    emails: [...new Set([...kept.emails, ...other.emails])],
    company: kept.company || other.company,
    notes: [...new Set([kept.notes, other.notes])].filter(Boolean).join('\n\n'),
    lastInteractionAt: times.length > 0 ? Math.max(...times) : null,
    language: kept.language ?? other.language,
    formality: kept.formality ?? other.formality,
  };
}
