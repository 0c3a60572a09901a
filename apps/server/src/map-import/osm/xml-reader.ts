import { createReadStream } from 'node:fs';

import { SaxesParser } from 'saxes';

import { MapFileError } from './map-file-error.ts';
import { OSM_TYPES, type OsmElement, type OsmType } from './osm-elements.ts';

type Attributes = Record<string, string>;

/** Yields the elements of an `.osm` file in file order, without those that an editor marked as deleted. */
export async function* readXmlFile(file: string): AsyncGenerator<OsmElement[]> {
  const parser = new SaxesParser();
  const elements: OsmElement[] = [];
  let element: OsmElement | undefined;
  let tags: Record<string, string> = {};
  let hasRoot = false;

  function readNumber(attributes: Attributes, name: string, maxMagnitude = 2 ** 40): number {
    const value = Number(attributes[name] || NaN);
    if (Math.abs(value) <= maxMagnitude) return value;
    throw new MapFileError(
      file,
      `line ${parser.line} has the invalid ${name} "${attributes[name] ?? ''}"`,
    );
  }

  function createElement(type: OsmType, attributes: Attributes): OsmElement | undefined {
    tags = {};
    if (attributes.action === 'delete' || attributes.visible === 'false') return undefined;
    const id = readNumber(attributes, 'id');
    const version = Number(attributes.version) || 0;
    if (type === 'way') return { type, id, version, tags, nodeIds: [] };
    if (type === 'relation') return { type, id, version, tags, members: [] };
    const lat = readNumber(attributes, 'lat', 90);
    return { type, id, version, tags, lat, lng: readNumber(attributes, 'lon', 180) };
  }

  parser.on('opentag', ({ name, attributes }) => {
    if (!hasRoot && name !== 'osm') {
      throw new MapFileError(file, `expected the root element <osm>, found <${name}>`);
    }
    hasRoot = true;
    if (isOsmType(name)) {
      element = createElement(name, attributes);
    } else if (name === 'tag' && attributes.k && attributes.v) {
      tags[attributes.k] = attributes.v;
    } else if (name === 'nd' && element?.type === 'way') {
      element.nodeIds.push(readNumber(attributes, 'ref'));
    } else if (name === 'member' && element?.type === 'relation' && isOsmType(attributes.type)) {
      const id = readNumber(attributes, 'ref');
      element.members.push({ type: attributes.type, id, role: attributes.role ?? '' });
    }
  });
  parser.on('closetag', ({ name }) => {
    if (name !== element?.type) return;
    elements.push(element);
    element = undefined;
  });
  parser.on('error', ({ message }) => {
    throw new MapFileError(
      file,
      `the XML is truncated or malformed (${message.replace(/\.$/, '')})`,
    );
  });

  for await (const text of createReadStream(file, 'utf8')) {
    parser.write(text as string);
    yield elements.splice(0);
  }
  parser.close();
}

function isOsmType(name: string | undefined): name is OsmType {
  return OSM_TYPES.includes(name as OsmType);
}
