import { buildClusters, getClusterRegion, getZoomLevel } from './clustering';

const POSITIONS = [
  { lat: 41.4, lng: 2.15 },
  { lat: 41.402, lng: 2.152 },
  { lat: 52.5, lng: 13.4 },
];

it('groups positions that share a grid cell', () => {
  expect(buildClusters(POSITIONS, 6).map(({ items }) => items.length)).toEqual([2, 1]);
});

it.each([
  [0.01, 1],
  [0.45, 2],
])('groups positions %f degrees on either side of a cell corner into %i', (offset, expected) => {
  const positions = [
    { lat: offset, lng: offset },
    { lat: -offset, lng: -offset },
  ];

  expect(buildClusters(positions, 6)).toHaveLength(expected);
});

it('centers a cluster on the mean of its positions', () => {
  expect(buildClusters(POSITIONS, 6)[0]).toMatchObject({
    lat: expect.closeTo(41.401, 6),
    lng: expect.closeTo(2.151, 6),
  });
});

it("splits a cluster at the zoom level of the cluster's region", () => {
  const [cluster] = buildClusters(POSITIONS, 6);

  expect(buildClusters(cluster.items, getZoomLevel(getClusterRegion(cluster)))).toHaveLength(2);
});

it('does not average positions across the antimeridian', () => {
  const clusters = buildClusters(
    [
      { lat: 0, lng: 179.99 },
      { lat: 0, lng: -179.99 },
    ],
    2,
  );

  expect(clusters.map(({ lng }) => lng)).toEqual([179.99, -179.99]);
});
