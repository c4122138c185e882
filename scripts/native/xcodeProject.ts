import { parse } from '@bacons/xcode/json';
import { join } from 'node:path';

interface ProjectObject {
  isa: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  mainGroup?: string;
  path?: string;
}

const COPYING_PHASES = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase'];

/** Returns the paths, relative to ios/, that the project compiles or copies. Throws for invalid syntax or a dangling id. */
export function getBuildInputPaths(projectSource: string): string[] {
  const project = parse(projectSource);
  const objects = project.objects as Record<string, ProjectObject>;
  const pathsById = new Map<string | undefined, string>();

  function getObject(id: string | undefined): ProjectObject {
    const object = id && objects[id];
    if (!object) {
      throw new Error(`project.pbxproj has no object with id ${id}.`);
    }
    return object;
  }

  function collectPaths(id: string | undefined, parentPath: string): void {
    const { path = '', children = [] } = getObject(id);
    pathsById.set(id, join(parentPath, path));
    children.forEach(childId => collectPaths(childId, join(parentPath, path)));
  }

  collectPaths(getObject(project.rootObject).mainGroup, '');
  return Object.values(objects)
    .filter(({ isa }) => COPYING_PHASES.includes(isa))
    .flatMap(({ files = [] }) => files)
    .map(id => {
      const path = pathsById.get(getObject(id).fileRef);
      if (!path) {
        throw new Error(`The fileRef of build file ${id} is in no group.`);
      }
      return path;
    });
}
