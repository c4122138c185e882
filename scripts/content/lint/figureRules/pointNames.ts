import type { Figure } from '../../../../src/domain/bank/figureSchema';
import type { Rule } from '../rule';

export const pointNames: Rule<Figure> = {
  name: 'figure-point-names',
  findViolations(figure) {
    if (figure.kind !== 'geometry') {
      return [];
    }
    const names = [
      ...Object.keys(figure.labelPositions),
      ...figure.dots,
      ...[
        ...figure.paths,
        ...figure.dashedPaths,
        ...figure.shadedPolygons,
      ].flat(),
      ...figure.circles.map(circle => circle.center),
      ...figure.sides.flatMap(side => side.between),
      ...figure.angles.flatMap(angle => angle.at),
    ];
    return [...new Set(names)]
      .filter(name => !(name in figure.points))
      .map(name => `points has no entry "${name}"`);
  },
};
