import { REQUEST_PARTS } from '@hanekumi/shared';

function listNestedFields(parent, parentPath) {
  if (typeof parent !== 'object' || parent === null) return [];
  // The first item of an array stands for all of them.
  const keys = Array.isArray(parent) ? Object.keys(parent).slice(0, 1) : Object.keys(parent);
  return keys.flatMap((key) => {
    const field = { path: [...parentPath, key], value: parent[key] };
    return [field, ...listNestedFields(field.value, field.path)];
  });
}

/** Every field of a request's params, query and body, at any depth. */
export function listFields(request) {
  return REQUEST_PARTS.flatMap((part) => listNestedFields(request[part], [part]));
}

/** A copy of `request` with `value` at `path`. */
export function replaceField(request, path, value) {
  const copy = JSON.parse(JSON.stringify(request));
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
  return copy;
}
