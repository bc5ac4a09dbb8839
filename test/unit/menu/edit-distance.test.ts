import fc from 'fast-check';

import { getPrefixEditDistance } from '@/core/menu/edit-distance';

/** The optimal string alignment distance, straight from its definition. */
function getReferenceDistance(first, second) {
  if (first === '' || second === '') return first.length + second.length;
  const isTransposed = first.length > 1 && first[0] === second[1] && first[1] === second[0];
  return Math.min(
    getReferenceDistance(first.slice(1), second) + 1,
    getReferenceDistance(first, second.slice(1)) + 1,
    getReferenceDistance(first.slice(1), second.slice(1)) + Number(first[0] !== second[0]),
    isTransposed ? getReferenceDistance(first.slice(2), second.slice(2)) + 1 : Infinity,
  );
}

test('equals the smallest distance to any prefix, up to maxDistance', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 6 });

  fc.assert(
    fc.property(word, word, fc.integer({ min: 0, max: 2 }), (query, text, maxDistance) => {
      const prefixes = Array.from({ length: text.length + 1 }, (_, length) => text.slice(0, length));
      const distance = Math.min(...prefixes.map((prefix) => getReferenceDistance(query, prefix)));

      expect(getPrefixEditDistance(query, text, maxDistance)).toBe(
        distance <= maxDistance ? distance : Infinity,
      );
    }),
    { seed: 3, numRuns: 2000 },
  );
});
