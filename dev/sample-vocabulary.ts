function createNameSet(givenNames: string, familyNames: string) {
  return {
    givenNames: givenNames.split(/\s+/),
    familyNames: familyNames.split(/\s+/),
  };
}

export const LATIN_NAMES = createNameSet(
  `Aaron Amara Anna Åsa Beatriz Ben Carlos Chloé Dana Dev Elena Émile Farah Felix
  Grace Gustavo Hana Hugo İpek Isla Jiří Julia Kenji Kofi Lætitia Lars Łucja Luis
  Maya Mei Nadia Noor Olivia Omar Örjan Pablo Priya Quentin Rafael Rosa Sam Søren
  Thanh Tom Uma Vera Viktor Wanjiru Will Ximena Yara Yusuf Zainab Zoë`,
  `Adeyemi Ali Andersson Baxter Becker Berg Bianchi Carter Chen Cohen Costa Demir
  Doyle Dubois Evans Fischer García Grant Haddad Hart Ibrahim Işıklı Jensen Kamau
  Kim Kovář Lambert Lindqvist Małek Martin McKenzie Mensah Moreno Mori Müller
  Nguyễn Novák O’Brien Okafor Ortega Patel Petrova Quinn Rao Roux Ruiz Shah Silva
  Tanaka Turner Usman Vargas Webb Weißling Young Zieliński`,
);

export const NON_LATIN_NAMES = [
  createNameSet(
    'Оксана Иван Мария Дмитро Олена Павел',
    'Верес Коваль Шевченко Бондар Мельник Ткач',
  ),
  createNameSet(
    'Χρήστος Ελένη Νίκος Σοφία',
    'Λάμπρου Γεωργίου Νικολάου Ιωάννου',
  ),
  createNameSet('ليلى عمر فاطمة يوسف', 'حسن خليل منصور سعيد'),
  createNameSet('अनन्या राहुल प्रिया विक्रम', 'शर्मा वर्मा गुप्ता जोशी'),
  // East Asian names put the family name first.
  createNameSet('张 林 陈 王 佐藤 田中', '伟 小雨 静 芳 さくら ケン'),
  createNameSet('김 이 박 최', '민준 서연 지우 하은'),
];

export const ROLES = [
  'Accountant',
  'Architect',
  'Baker',
  'Dentist',
  'Designer',
  'Developer',
  'Editor',
  'Electrician',
  'Engineer',
  'Florist',
  'Nurse',
  'Photographer',
  'Piano teacher',
  'Plumber',
  'Product lead',
  'Solicitor',
  'Translator',
  'Vet',
];

export const COMPANIES = [
  'Ash Framing',
  'Bloom & Stem',
  'Café Lumière',
  'Fernhill School',
  'Harbour Plumbing',
  'Mill Lane Books',
  'Northwind Studio',
  'Oak Street Clinic',
  'Ruiz & Webb',
  'Studio 54 Print',
];

export const STREETS = [
  'Mill Lane',
  'Orchard Row',
  'Harbour Road',
  'Elm Close',
];

export const NOTE_SENTENCES = [
  'Met at the sailing weekend in May.',
  'Prefers a call to an email.',
  'Ask about the loft drawings.',
  'Two children, both at Fernhill.',
  'Allergic to walnuts.',
  'Moved to Zürich last spring and comes back for the holidays.',
  'Recommended by a neighbour; quoted 240 for the whole job.',
  'Works from home on Fridays.',
  'Training for a half marathon in October.',
  'Still has my copy of the bread book.',
  'Knows a good café near the station.',
  'Introduced at the conference dinner, and keen to work together next year.',
  'Speaks Portuguese and a little Japanese.',
  'Любит джаз и старые фильмы.',
  '下个月来伦敦出差。',
  'Bring flowers next time 🌻',
];

export const LABEL_NAMES = [
  'Work',
  'Family',
  'Friends',
  'Services',
  'Follow up',
  'Sailing club',
  'Neighbours',
  'School',
  'Clients',
  'Suppliers',
  'Choir',
  'Holiday cards',
];

export const MEMO_TEXTS = [
  'Send the floor plan',
  'Book a check-up before June',
  'Order flowers for Sunday',
  'Ask for the boiler quote',
  'Return the ladder',
  'Confirm Thursday’s lunch and ask whether the others are coming',
  'Pay the invoice',
  'Share the holiday photos',
];
