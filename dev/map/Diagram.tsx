// Draws the simulated city's grid, river and transit lines.

import { useId, type ReactElement } from 'react';
import { getSymbolScale, projectPoint, type Camera } from './camera';
import { LINES, RIVER } from './network';
import { measureDistance, movePoint, type Point } from './projection';

const RIVER_WIDTH_KM = 0.55;
const LINE_WIDTH = 6;
const CASING_WIDTH = 10;
const BEND_LENGTH_KM = 0.45;
const MIN_GRID_CELL_SIZE = 24;

interface DiagramProps {
  camera: Camera;
}

/** Returns the SVG path through `vertices`, with each bend rounded. */
function buildPath(camera: Camera, vertices: Point[]): string {
  const formatPoint = (point: Point): string => {
    const { x, y } = projectPoint(camera, point);
    return `${x} ${y}`;
  };
  const commands = vertices.map((vertex, index) => {
    const previous = vertices[index - 1];
    const next = vertices[index + 1];
    if (!previous) return `M${formatPoint(vertex)}`;
    if (!next) return `L${formatPoint(vertex)}`;
    const [entry, exit] = [previous, next].map(neighbour => {
      const halfLegKm = measureDistance(vertex, neighbour) / 2;
      const lengthKm = Math.min(BEND_LENGTH_KM, halfLegKm);
      return formatPoint(movePoint(vertex, neighbour, lengthKm));
    });
    return `L${entry} Q${formatPoint(vertex)} ${exit}`;
  });
  return commands.join(' ');
}

export function Diagram({ camera }: DiagramProps): ReactElement {
  const gridId = useId();
  const cellKm =
    2 ** Math.ceil(Math.log2(MIN_GRID_CELL_SIZE / camera.pixelsPerKm));
  const cellSize = cellKm * camera.pixelsPerKm;

  return (
    <g>
      <pattern
        id={gridId}
        patternUnits="userSpaceOnUse"
        x={camera.x - cellSize / 2}
        y={camera.y - cellSize / 2}
        width={cellSize}
        height={cellSize}
      >
        <path
          className="map-grid"
          d={`M0 ${cellSize / 2}H${cellSize}M${cellSize / 2} 0V${cellSize}`}
        />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${gridId})`} />
      <path
        className="map-river"
        d={buildPath(camera, RIVER)}
        strokeWidth={RIVER_WIDTH_KM * camera.pixelsPerKm}
      />
      {LINES.map(({ id, vertices }) => (
        <g key={id} data-line={id}>
          <path
            className="map-line-casing"
            d={buildPath(camera, vertices)}
            strokeWidth={CASING_WIDTH * getSymbolScale(camera)}
          />
          <path
            className="map-line"
            d={buildPath(camera, vertices)}
            strokeWidth={LINE_WIDTH * getSymbolScale(camera)}
          />
        </g>
      ))}
    </g>
  );
}
