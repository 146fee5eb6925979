import { expect, test } from 'vitest';
import { z } from 'zod';
import { centsSchema } from '../../../domain/schemas/common';
import { compileSerializer } from '../../../server/http/schemaCompilers';

const schema = z.array(z.object({ amountCents: centsSchema }));
const serializeReply = compileSerializer({ schema, method: 'GET', url: '/' });

test('a reply loses the fields that its schema does not declare', () => {
  expect(serializeReply([{ amountCents: 500, secret: 'x' }])).toBe('[{"amountCents":500}]');
});

test.each([{}, { amountCents: -1 }, { amountCents: 1.5 }])(
  'the reply item %j is refused',
  (item) => {
    expect(() => serializeReply([item])).toThrow('amountCents');
  },
);
