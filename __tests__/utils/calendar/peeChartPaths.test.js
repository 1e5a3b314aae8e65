import {buildPeeChartPaths} from '../../../src/utils/calendar/peeChartPaths';

const buildPaths = days =>
  buildPeeChartPaths({days, maxCount: 4, width: 300, height: 80});

const listLeftEdges = path =>
  [...path.matchAll(/M(\S+)/g)].map(match => Number(match[1]));

test('each day is centered in its slot, in the path of its color', () => {
  const paths = buildPaths([
    {peeCount: 2, isAlarming: false},
    {peeCount: null, isAlarming: false},
    {peeCount: 0, isAlarming: true},
  ]);

  expect(listLeftEdges(paths.normal)).toEqual([38]);
  expect(listLeftEdges(paths.unlogged)).toEqual([148.5]);
  expect(listLeftEdges(paths.alarming)).toEqual([238]);
});

test('a day with 0 pees has a bar above the baseline', () => {
  const paths = buildPaths([{peeCount: 0, isAlarming: false}]);

  expect(paths.normal).toMatch(/^M138 78\.5v/);
});

test('600 days fit within the width', () => {
  const paths = buildPaths(Array(600).fill({peeCount: 2, isAlarming: false}));

  expect(listLeftEdges(paths.normal)).toHaveLength(600);
  expect(listLeftEdges(paths.normal)[599]).toBeCloseTo(299.575);
});
