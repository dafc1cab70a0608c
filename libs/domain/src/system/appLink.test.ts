import { parseAppLink } from './appLink';

it('reads the card id of a card link', () => {
  expect(parseAppLink('holdall://card/7b0d6f0e-52a1')).toEqual({
    type: 'card',
    cardId: '7b0d6f0e-52a1',
  });
});

it.each(['holdall://reminders', 'HOLDALL://Reminders/', 'holdall://reminders?from=widget#top'])(
  'reads %s as the Reminders tab',
  (url) => {
    expect(parseAppLink(url)).toEqual({ type: 'tab', tabName: 'Reminders' });
  },
);

it('decodes the parameters of a new-card link', () => {
  const link = parseAppLink('holdall://new/detail?title=Caf%C3%A9+card&detail=A%2B%20%26%20B=1');

  expect(link).toHaveProperty(
    'parameters',
    new Map([
      ['title', 'Café card'],
      ['detail', 'A+ & B=1'],
    ]),
  );
});

it('drops blank parameters', () => {
  expect(parseAppLink('holdall://new/detail?title=%20&detail=')).toHaveProperty(
    'parameters.size',
    0,
  );
});

it.each([
  '',
  'https://example.com/card/1',
  'holdall://card',
  'holdall://card/../settings',
  'holdall://delete/7b0d6f0e',
  'holdall://new/constructor',
  'holdall://new/detail?title=%E0%A4%A',
])('rejects "%s"', (url) => {
  expect(parseAppLink(url)).toBeUndefined();
});
