import { layOutLabels } from './labelLayout';

function createCandidate(x: number, cost = 0) {
  return { rects: [{ x, y: 0, width: 40, height: 20 }], cost };
}

it('gives a lone label its cheapest candidate', () => {
  const cheapest = createCandidate(100, 1);

  expect(layOutLabels([[createCandidate(0, 5), cheapest]])).toEqual([cheapest]);
});

it('moves a label aside for one that has no alternative', () => {
  const [alternative, fixed] = [createCandidate(100, 5), createCandidate(10)];

  expect(layOutLabels([[createCandidate(0), alternative], [fixed]])).toEqual([alternative, fixed]);
});

it('omits the later of two labels that cannot both fit', () => {
  const first = createCandidate(0);

  expect(layOutLabels([[first], [createCandidate(10)]])).toEqual([first, undefined]);
});

it('keeps labels inside the area', () => {
  const area = { x: 0, y: 0, width: 100, height: 100 };

  expect(layOutLabels([[createCandidate(80)]], { area })).toEqual([undefined]);
});

it('keeps labels clear of obstacles', () => {
  const clear = createCandidate(100, 5);

  const layout = layOutLabels([[createCandidate(0), clear]], {
    obstacles: createCandidate(20).rects,
  });

  expect(layout).toEqual([clear]);
});
