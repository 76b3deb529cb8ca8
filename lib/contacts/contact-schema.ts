import { z } from 'zod';

import { paperColourSchema } from '@/lib/contacts/paper-colour';

/** Maximum length of each text field, in UTF-16 code units. */
export const CONTACT_FIELD_MAX_LENGTHS = {
  name: 80,
  role: 200,
  company: 200,
  phone: 200,
  email: 200,
  address: 200,
  notes: 5000,
} as const;

export type ContactTextField = keyof typeof CONTACT_FIELD_MAX_LENGTHS;

export const contactSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(CONTACT_FIELD_MAX_LENGTHS.name),
  role: z.string().max(CONTACT_FIELD_MAX_LENGTHS.role).optional(),
  company: z.string().max(CONTACT_FIELD_MAX_LENGTHS.company).optional(),
  phone: z.string().max(CONTACT_FIELD_MAX_LENGTHS.phone).optional(),
  email: z.string().max(CONTACT_FIELD_MAX_LENGTHS.email).optional(),
  address: z.string().max(CONTACT_FIELD_MAX_LENGTHS.address).optional(),
  /** 1 is January. */
  birthdayMonth: z.int().min(1).max(12).optional(),
  birthdayDay: z.int().min(1).max(31).optional(),
  birthdayYear: z.int().optional(),
  notes: z.string().max(CONTACT_FIELD_MAX_LENGTHS.notes),
  colour: paperColourSchema,
  pinned: z.boolean(),
  /** The card's top-left corner, in canvas points. */
  x: z.number(),
  y: z.number(),
  /** Stacking order. 0 means that the contact has never been pinned. */
  z: z.int().min(0),
  /** Clockwise rotation, in degrees. */
  tilt: z.number(),
  deviceContactId: z.string().optional(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Contact = z.infer<typeof contactSchema>;

/** The fields that a user edits on the contact sheet. */
export type ContactDetails = Pick<
  Contact,
  ContactTextField | 'birthdayMonth' | 'birthdayDay' | 'birthdayYear'
>;
