import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { removeSavedHole, saveHole, useSavedHolesStore } from './savedHoles';

function createSavedHole(number, overrides = {}) {
  return {
    courseId: 'c1',
    section: null,
    number,
    teeLat: 35,
    teeLon: 139,
    greenLat: 35.003,
    greenLon: 139,
    ...overrides,
  };
}

const getHoles = () => useSavedHolesStore.getState().holes;

function resetHoles(holes = []) {
  useSavedHolesStore.setState({ holes: [] });
  for (const hole of holes) saveHole(hole);
}

beforeEach(() => resetHoles());

it('replaces the saved hole of the same number', () => {
  saveHole(createSavedHole(1));

  saveHole(createSavedHole(1, { greenLat: 35.004 }));

  expect(getHoles()).toEqual([createSavedHole(1, { greenLat: 35.004 })]);
});

it('frees the previous number of a renumbered hole', () => {
  saveHole(createSavedHole(1));

  saveHole(createSavedHole(2), { section: null, number: 1 });

  expect(getHoles()).toEqual([createSavedHole(2)]);
});

it('removes a hole from its own course and section only', () => {
  const otherHoles = [
    createSavedHole(1, { courseId: 'c2' }),
    createSavedHole(1, { section: '東' }),
  ];
  resetHoles([createSavedHole(1), ...otherHoles]);

  removeSavedHole('c1', { section: null, number: 1 });

  expect(getHoles()).toEqual(otherHoles);
});

it('loads the valid holes when a stored one is corrupt', async () => {
  const holes = [createSavedHole(1, { teeLat: 'north' }), createSavedHole(2)];
  await AsyncStorage.setItem('store/savedHoles', JSON.stringify({ state: { holes }, version: 1 }));

  await useSavedHolesStore.persist.rehydrate();

  expect(getHoles()).toEqual([createSavedHole(2)]);
});

it('restores every hole when any save is undone', () => {
  const savedHoles = fc
    .tuple(
      fc.integer({ min: 1, max: 3 }),
      fc.constantFrom('c1', 'c2'),
      fc.constantFrom(35.002, 35.004),
    )
    .map(([number, courseId, greenLat]) => createSavedHole(number, { courseId, greenLat }));
  const property = fc.property(
    fc.array(savedHoles),
    savedHoles,
    savedHoles,
    (holes, hole, previous) => {
      resetHoles(holes);
      const expectedHoles = new Set(getHoles());

      const undo = saveHole(hole, previous);
      undo();

      expect(new Set(getHoles())).toEqual(expectedHoles);
    },
  );
  fc.assert(property, { seed: 1 });
});
