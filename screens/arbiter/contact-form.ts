import { z } from 'zod';

import { hasBrokenAddress, splitAddresses } from '@/domain/contacts/addresses';
import { contactSchema, type Contact } from '@/types/contact';

const stored = contactSchema.shape;

function fits(schema: z.ZodType): (value: unknown) => boolean {
  return (value) => schema.safeParse(value).success;
}

/** Turns what was typed into a contact's fields, within the limits of the stored record. */
export const contactFormSchema = z.object({
  name: z.string().trim().refine(fits(stored.name), 'arbiter.form.errors.name'),
  emails: z
    .string()
    .refine((text) => !hasBrokenAddress(text), 'arbiter.form.errors.email')
    .transform((text) => splitAddresses(text).addresses)
    .refine(fits(stored.emails), 'arbiter.form.errors.tooManyEmails'),
  company: z.string().trim(),
  cadenceDays: z
    .string()
    .transform(Number)
    .refine(fits(stored.cadenceDays), 'arbiter.form.errors.cadence'),
  lastInteractionAt: stored.lastInteractionAt.unwrap(),
  language: stored.language.unwrap(),
  formality: stored.formality.unwrap(),
  notes: z.string().trim().refine(fits(stored.notes), 'arbiter.form.errors.notes'),
});
export type ContactFormValues = z.input<typeof contactFormSchema>;
export type ContactFields = z.output<typeof contactFormSchema>;

export function formValuesOf(contact?: Contact): ContactFormValues {
  return {
    name: contact?.name ?? '',
    emails: contact?.emails.join(', ') ?? '',
    company: contact?.company ?? '',
    cadenceDays: String(stored.cadenceDays.parse(contact?.cadenceDays)),
    lastInteractionAt: contact?.lastInteractionAt ?? null,
    language: contact?.language ?? null,
    formality: contact?.formality ?? null,
    notes: contact?.notes ?? '',
  };
}
