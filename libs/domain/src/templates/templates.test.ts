import { BUILT_IN_CATEGORIES } from '../cards/categories';
import { createField } from '../cards/fields';
import { CARD_TEMPLATES, getTemplate } from '.';

function listDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

it('gives every template a distinct id', () => {
  expect(listDuplicates(CARD_TEMPLATES.map(({ id }) => id))).toEqual([]);
});

it('gives every field of a template a distinct key', () => {
  const keys = CARD_TEMPLATES.flatMap(({ id, fields }) => fields.map(({ key }) => `${id}.${key}`));

  expect(listDuplicates(keys)).toEqual([]);
});

it.each(BUILT_IN_CATEGORIES)('has a template in $name', ({ id }) => {
  expect(CARD_TEMPLATES.map(({ categoryId }) => categoryId)).toContain(id);
});

it('suggests lead days only for key dates', () => {
  const invalidKeys = CARD_TEMPLATES.flatMap(({ fields, leadDays = {} }) =>
    Object.keys(leadDays).filter(
      (key) => !fields.some((field) => field.key === key && field.isKeyDate),
    ),
  );

  expect(invalidKeys).toEqual([]);
});

it('makes no key date sensitive, which would hide it from notifications', () => {
  const fields = CARD_TEMPLATES.flatMap(({ fields }) =>
    fields.map((field) => createField(field, 'GBP')),
  );

  expect(fields.filter((field) => field.isKeyDate && field.isSensitive)).toEqual([]);
});

it('names an unknown templateId in its error', () => {
  expect(() => getTemplate('yacht')).toThrow('Unknown templateId "yacht"');
});
