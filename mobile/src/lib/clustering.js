// The extension lets Node load this module for the benchmark.
import { projectPosition } from './geo.js';

const CELLS_PER_MAP_WIDTH = 6;
const MIN_MARKER_DISTANCE_IN_CELLS = 0.7;
const CLUSTER_MARGIN_FACTOR = 2.4;

/** A whole number, so that clusters stay the same while the map is panned. */
export function getZoomLevel(region) {
  return Math.round(Math.log2(360 / region.lngDelta));
}

function calculateMean(items, key) {
  return items.reduce((sum, item) => sum + item[key], 0) / items.length;
}

function buildCluster(items) {
  return { lat: calculateMean(items, 'lat'), lng: calculateMean(items, 'lng'), items };
}

/** Merges the adjacent cells of `clustersByCell` whose markers would overlap. */
function mergeAdjacentClusters(clustersByCell, cellCount) {
  const rowLength = cellCount + 1;
  const neighborOffsets = [1, rowLength - 1, rowLength, rowLength + 1];
  for (const [cellIndex, cluster] of clustersByCell) {
    const center = projectPosition(cluster);
    for (const offset of neighborOffsets) {
      const neighbor = clustersByCell.get(cellIndex + offset);
      if (!neighbor) continue;
      const { x, y } = projectPosition(neighbor);
      if (Math.hypot(x - center.x, y - center.y) * cellCount < MIN_MARKER_DISTANCE_IN_CELLS) {
        Object.assign(cluster, buildCluster([...cluster.items, ...neighbor.items]));
        clustersByCell.delete(cellIndex + offset);
      }
    }
  }
}

/** Groups `items`, which have `lat` and `lng`, by the cell of a square grid. */
export function buildClusters(items, zoomLevel) {
  const cellCount = CELLS_PER_MAP_WIDTH * 2 ** zoomLevel;
  const itemsByCell = new Map();
  for (const item of items) {
    const { x, y } = projectPosition(item);
    const cellIndex = Math.floor(y * cellCount) * (cellCount + 1) + Math.floor(x * cellCount);
    if (itemsByCell.has(cellIndex)) itemsByCell.get(cellIndex).push(item);
    else itemsByCell.set(cellIndex, [item]);
  }
  const clustersByCell = new Map();
  itemsByCell.forEach((cellItems, cellIndex) =>
    clustersByCell.set(cellIndex, buildCluster(cellItems)),
  );
  mergeAdjacentClusters(clustersByCell, cellCount);
  return [...clustersByCell.values()];
}

/** The region that shows all items of `cluster`. Its width is 0 when they share one position. */
export function getClusterRegion(cluster) {
  const center = projectPosition(cluster);
  const offsets = cluster.items
    .map(projectPosition)
    .flatMap(({ x, y }) => [Math.abs(x - center.x), Math.abs(y - center.y)]);
  const lngDelta = Math.max(...offsets) * 360 * CLUSTER_MARGIN_FACTOR;
  return { lat: cluster.lat, lng: cluster.lng, lngDelta };
}
