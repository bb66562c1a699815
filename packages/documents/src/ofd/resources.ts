import { findFile, findPart, getSubdirectory, type OfdPart } from './package';
import { findChild, getChildren, getText, type XmlElement } from '../xml';

interface Resource {
  element: XmlElement;
  part: OfdPart;
}

type ResourceType = 'Font' | 'DrawParam' | 'MultiMedia' | 'CompositeGraphicUnit';

/** Keyed by type and ID, because some writers reuse an ID across types. */
export type Resources = Map<string, Resource>;

/** Loads the resource files that `references`, elements of `base`, point to. */
export function loadResources(base: OfdPart, references: XmlElement[]): Resources {
  const resources: Resources = new Map();
  for (const location of new Set(references.map(getText))) {
    const part = findPart(base, location);
    if (!part) continue;
    for (const element of getChildren(part.root).flatMap((group) => getChildren(group))) {
      resources.set(`${element.localName} ${element.getAttribute('ID')}`, { element, part });
    }
  }
  return resources;
}

export function findResource(
  resources: Resources,
  type: ResourceType,
  id: string | null,
): Resource | undefined {
  return resources.get(`${type} ${id}`);
}

export function findImageFile(resources: Resources, id: string | null): Uint8Array | undefined {
  const resource = findResource(resources, 'MultiMedia', id);
  if (!resource) return undefined;
  const { element, part } = resource;
  const location = getText(findChild(element, 'MediaFile'));
  const mediaDirectory = getSubdirectory(part, part.root.getAttribute('BaseLoc'));
  return findFile(mediaDirectory, location) ?? findFile(part, location);
}
