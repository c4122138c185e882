import { useMemo } from 'react';
import { buildScene } from '../../domain/calculator/buildScene';
import type { Viewport } from '../../domain/calculator/calculatorState';
import type { CompiledRow } from '../../domain/calculator/compileRows';
import {
  extendProjection,
  fitViewport,
  type Size,
} from '../../domain/calculator/viewport';

/** Pixels drawn beyond each edge of the graph, which a gesture reveals before the next redraw. */
export const OVERSCAN_MARGIN = 80;

/** Returns the visible projection and the scene around it, or null until the graph has a size. */
export function useGraphScene(
  rows: readonly CompiledRow[],
  viewport: Viewport,
  size: Size | null,
) {
  const projection = useMemo(
    () => size && { viewport: fitViewport({ viewport, size }), size },
    [viewport, size],
  );
  return useMemo(
    () =>
      projection && {
        projection,
        scene: buildScene(
          rows.map(row => row.expression),
          extendProjection(projection, OVERSCAN_MARGIN),
        ),
      },
    [rows, projection],
  );
}
