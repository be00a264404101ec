const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Escapes text for the content or a quoted attribute of HTML or SVG. */
export function escapeMarkup(text) {
  return text.replace(/[&<>"']/g, character => ENTITIES[character]);
}
