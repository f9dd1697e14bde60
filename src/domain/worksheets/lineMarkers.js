/**
 * @typedef {object} Marker
 * @property {"question" | "letter" | "roman" | "bullet" | "answer" | "heading" | "blank" | "text"} kind
 * @property {string} body The line without its marker.
 * @property {number} [number] The question number.
 * @property {string} [letter] The lowercase letter of a choice or of a question's part.
 * @property {boolean} [needsSequence] The marker counts only as the next number of the list.
 */

export const ANSWER_LABEL = "(?:(?:correct|possible|sample|expected) )?(?:answers?|ans|solution)";

// The first match wins. Named groups fill the Marker; the text after the match is its body.
const MARKER_RULES = [
  { kind: "blank", pattern: /^(?:\d{0,3}_[_\s.]*|\[ ?\])$/ },
  { kind: "heading", pattern: /^#{1,6} / },
  {
    kind: "heading",
    pattern: /^(?=(?:(?:good|great|nice) (?:job|work|luck)|well done)[!.]{0,3}$)/i,
  },
  {
    kind: "heading",
    pattern:
      /^(?=(?:part|section) (?:\d{1,2}|[a-h]|[ivx]{1,4}|one|two|three|four) ?(?:[-–—:.]|$))/i,
  },
  { kind: "heading", pattern: /^(?=(?:directions|instructions|word (?:bank|box)) ?(?::|$))/i },
  {
    kind: "answer",
    pattern: new RegExp(`^[([]?${ANSWER_LABEL} ?\\d{0,3} ?(?:[:=]|[-–—.](?=\\s)|(?=_)|$)`, "i"),
  },
  { kind: "answer", pattern: /^(?:A ?\d{0,3} ?:|a:|A\d{1,3}[.)]|→|[-=]{1,2}>|=(?= ))/ },
  {
    kind: "question",
    pattern:
      /^(?:(?:question|problem|exercise|qn?|no)\.? ?#?|#) ?(?<number>\d{1,3})(?<letter>[a-h])?(?: ?[.):]| [-–—](?= )|(?=\s)|$)/i,
  },
  { kind: "question", pattern: /^(?:question ?:|q ?[:.)]|q [-–—] )/i },
  { kind: "question", pattern: /^(?=(?:bonus|challenge|extra credit)(?: question)? ?[:!])/i },
  {
    kind: "question",
    // A true-or-false sheet puts the answer blank or "T F" before the number.
    pattern:
      /^(?:(?:_{2,4}|T\s{1,3}F)\s{0,3})?[([]?(?<number>\d{1,3})(?:\.? ?\(?(?<letter>[a-h])(?=[.)]))?(?:\.?[)\]]|\.-|[.:](?![\d.])| ?[-–—] ?(?=\p{L}{2}))/u,
  },
  { kind: "question", pattern: /^\d{1,2}\.\d{1,2}[.)]?\s{1,3}(?=\p{Lu})/u },
  // Recognition drops the period after a number, or reads it as a comma.
  {
    kind: "question",
    pattern: /^(?<number>\d{1,3})(?:,? (?=\p{Lu})| \. |(?:\t| {3})(?=\p{L}))/u,
    needsSequence: true,
  },
  { kind: "letter", pattern: /^[*✓✔]? ?\(?(?<letter>[a-h])(?:\.?\)|[.:](?=\s))/i },
  { kind: "roman", pattern: /^\(?(?:[ivx]{1,5}|[IVX]{1,5}|[l|])[.)](?=\s)/ },
  {
    kind: "bullet",
    pattern:
      /^(?:[•◦▪●○□☐](?!\s{0,3}[•●○□])|(?:[-–*] \[ \]|[-–*])(?=\s[^\d])|[-*](?= \d.{0,200}[?=]))/,
  },
];

/**
 * Reads the marker at the start of one line, without regard to the other lines.
 * @returns {Marker}
 */
export function classifyLine(text) {
  const marker = matchMarker(text);
  const innerMarker = marker.kind === "heading" ? matchMarker(marker.body) : marker;
  return innerMarker.kind === "question" ? innerMarker : marker;
}

function matchMarker(text) {
  for (const { kind, pattern, needsSequence } of MARKER_RULES) {
    const match = pattern.exec(text);
    if (!match) continue;
    const { number, letter } = match.groups ?? {};
    return {
      kind,
      body: text.slice(match[0].length).trim(),
      number: number ? Number(number) : undefined,
      letter: letter?.toLowerCase(),
      needsSequence,
    };
  }
  return { kind: "text", body: text };
}
