import type { AddressBookEntry } from '@/lib/import/address-book-entry';

export const SAMPLE_ADDRESS_BOOK_ENTRIES: AddressBookEntry[] = [
  { id: 'device-alex-moreno', name: 'Alex Moreno', phone: '+1 415 555 0112' },
  // Already imported by the sample records, as is Dana Ruiz.
  {
    id: 'device-amara-okafor',
    name: 'Amara Okafor',
    role: 'Dentist',
    phone: '020 7946 0455',
  },
  { id: 'device-ben-carter', name: 'Ben Carter', email: 'ben@example.com' },
  { id: 'device-bloom', name: 'Bloom & Stem', role: 'Florist' },
  { id: 'device-chloe', name: 'Chloé Martin', phone: '+33 1 99 00 12 34' },
  {
    id: 'device-dana-ruiz',
    name: 'Dana Ruiz',
    role: 'Architect',
    company: 'Ruiz & Webb',
    phone: '+1 415 555 0134',
    email: 'dana@example.com',
  },
  { id: 'device-emile-roux', name: 'Émile Roux', role: 'Piano teacher' },
  { id: 'device-farah-aziz', name: 'Farah Aziz', phone: '+44 20 7946 0102' },
  {
    id: 'device-grace',
    name: 'Grace Adeyemi',
    role: 'Pharmacist',
    phone: '020 7946 0203',
  },
  { id: 'device-hugo', name: 'Hugo Lambert', email: 'hugo@example.com' },
  { id: 'device-ipek', name: 'İpek Işıklı', phone: '020 7946 0204' },
  { id: 'device-isla', name: 'Isla McKenzie', company: 'Fernhill School' },
  { id: 'device-jiri', name: 'Jiří Kovář', role: 'Carpenter' },
  { id: 'device-jonas', name: 'Jonas Becker', phone: '+1 202 555 0127' },
  { id: 'device-laetitia', name: 'Lætitia Morel', email: 'lm@example.com' },
  { id: 'device-mateo', name: 'Mateo Silva', role: 'Barber' },
  { id: 'device-olivia', name: 'Olivia Chen', phone: '+1 202 555 0131' },
  { id: 'device-omar', name: 'Omar Pell', phone: '+1 202 555 0154' },
  { id: 'device-orjan', name: 'Örjan Ek', email: 'orjan@example.com' },
  { id: 'device-quentin', name: 'Quentin Ash', company: 'Ash Framing' },
  { id: 'device-rhys', name: 'Rhys Evans', phone: '020 7946 0205' },
  { id: 'device-uma', name: 'Uma Krishnan', role: 'Physiotherapist' },
  { id: 'device-wanjiru', name: 'Wanjiru Kamau', phone: '020 7946 0206' },
  { id: 'device-yusuf', name: 'Yusuf Demir', email: 'yusuf@example.com' },

  // A likely duplicate: a sample contact's name and phone, under another id.
  { id: 'device-kenji-mori', name: 'Kenji Mori', phone: '+1 (415) 555-0171' },

  // No name.
  { id: 'device-company-only', company: 'Harbour Plumbing' },
  { id: 'device-email-only', email: 'tickets@example.com' },
  { id: 'device-phone-only', phone: '202 555 0188' },
  { id: 'device-empty' },

  // Emoji and other scripts.
  { id: 'device-mia', name: '🌻 Mia', phone: '020 7946 0207' },
  { id: 'device-oksana', name: 'Оксана Верес', phone: '020 7946 0208' },
  { id: 'device-christos', name: 'Χρήστος Λάμπρου', role: 'Baker' },
  { id: 'device-zhang-wei', name: '张伟', email: 'wei@example.com' },
  { id: 'device-sakura', name: 'さくら', phone: '+1 202 555 0162' },
  { id: 'device-layla', name: 'ليلى حسن', phone: '٠٢٠ ٧٩٤٦ ٠٩٥٨' },
  { id: 'device-ananya', name: 'अनन्या शर्मा', role: 'Tutor' },

  // Digits that are not part of the number.
  { id: 'device-gwen', name: 'Gwen Price', phone: '+1 202 555 0143 ext. 212' },
  { id: 'device-will', name: 'Will Turner', phone: '+44 (0)20 7946 0959' },

  // Stray whitespace, and values above the field limits.
  { id: 'device-jo', name: '  Jo\nBaxter ', email: ' jo@example.com ' },
  {
    id: 'device-long-values',
    name: 'Wilhelmina Alexandra Featherstonehaugh-Montgomery (Parents’ Association, Year 4 summer fair)',
    role: 'Chair, treasurer and organiser of the raffle. '.repeat(6),
  },
];
