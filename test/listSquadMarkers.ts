import { createHash } from 'node:crypto';

const getPrefix = ({ id }) => id.slice(0, 2);

/** Answers `GET /squad/markers` for the request's `path`, as the backend does. */
export function listSquadMarkers(allMarkers, path) {
  const groups = [...new Set(allMarkers.map(getPrefix))].map((prefix) => {
    const markers = allMarkers.filter((item) => getPrefix(item) === prefix);
    const hash = createHash('md5').update(JSON.stringify(markers));
    return { markers, version: prefix + hash.digest('hex').slice(0, 10) };
  });
  return {
    markers: groups
      .filter(({ version }) => !path.includes(version))
      .flatMap(({ markers }) => markers),
    versions: groups.map(({ version }) => version),
  };
}
