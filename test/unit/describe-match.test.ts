import { describeMatch } from '@/lib/search/describe-match';

describe('describeMatch', () => {
  it.each(['NFC', 'NFD'])('highlights exactly the surname in %s', (form) => {
    const name = 'Jiří Kovář'.normalize(form);
    const { startIndex, endIndex } = describeMatch({ name }, 'kovar')!.range;
    expect(name.slice(startIndex, endIndex)).toBe('Kovář'.normalize(form));
  });

  it.each([
    ['Weißling Søren', 'soren', 'Søren'],
    ['Weißling', 'weis', 'Weiß'],
    ['🌻 Mia', 'mia', 'Mia'],
    ['김민준', '미', '민'],
    ['Acme (C++)', '(c++', '(C++'],
    ['Dana  Ruiz', ' a r ', 'a R'],
  ])('in %s highlights %s as %s', (name, query, expectedMatch) => {
    expect(describeMatch({ name }, query)!.excerpt.match).toBe(expectedMatch);
  });

  it('prefers the name to other fields', () => {
    const contact = { name: 'Dana', notes: 'Dana sails' };
    expect(describeMatch(contact, 'dana')!.field).toBe('name');
  });

  it('truncates long notes to one line that starts near the match', () => {
    const notes =
      'Met at the harbour festival in June.\nLoves sailing\nand tea';
    expect(describeMatch({ notes }, 'sail')!.excerpt).toEqual({
      before: '…in June. Loves ',
      match: 'sail',
      after: 'ing and tea',
    });
  });

  it('does not split an emoji in the leading context', () => {
    const notes = `${'🌻'.repeat(30)}!tea`;
    expect(describeMatch({ notes }, 'tea')!.excerpt.before).toMatch(/^…🌻+!$/u);
  });

  it.each([' ', 'omar'])('returns undefined for %j', (query) => {
    expect(describeMatch({ name: 'Dana' }, query)).toBeUndefined();
  });
});
