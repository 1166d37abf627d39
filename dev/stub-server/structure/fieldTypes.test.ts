import { compareStructures } from './fieldTypes';

it('accepts other values, array lengths and station ids', () => {
  const stub = { 11201: { temp: [4.5, 0] } };
  const recording = { 44132: { temp: [21, 0] }, 44136: { temp: [null, 5] } };

  expect(compareStructures(stub, recording)).toEqual([]);
});

it('reports a field of another type', () => {
  expect(compareStructures({ alt: '26' }, { alt: 26 })).toEqual([
    'missing .alt: number',
    'extra .alt: string',
  ]);
});

it('tells an object from an array of objects', () => {
  expect(compareStructures([{ elevation: 4 }], { elevation: 4 })).toHaveLength(2);
});
