const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (value === null || value === undefined || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * Template tag that escapes every interpolated value except the result of another `html` template.
 * Arrays are concatenated; null, undefined and false are omitted. `String(result)` is the source.
 */
export function html(literals, ...values) {
  return new Markup(
    literals.map((literal, index) => literal + serializeValue(values[index])).join(""),
  );
}
