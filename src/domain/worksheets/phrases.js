const INSTRUCTION_VERB =
  /^(?:add|answer|calculate|check|choose|circle|color|compare|complete|count|define|describe|divide|draw|estimate|explain|fill|find|finish|give|identify|label|list|look|match|multiply|name|pick|read|rewrite|round|say|select|show|simplify|solve|spell|subtract|tell|type|underline|unscramble|use|write)\b/i;
const QUESTION_WORD = /^(?:who|what|when|where|why|which|how|true or false)\b/i;

/** Counts the whitespace-separated words of `text`. */
export function countWords(text) {
  return text.split(/\s+/).filter(Boolean).length;
}

/** Whether `text` ends with sentence punctuation, a colon, an equals sign or a blank. */
export function endsSentence(text) {
  return /[.?!:=_…]["'”’)\]]?$/.test(text.slice(-2));
}

/** Whether the first character of `text` is a lowercase letter. */
export function startsLowercase(text) {
  return /^\p{Ll}/u.test(text);
}

/** Whether `text` begins with an imperative such as "Write" or "Explain". */
export function startsWithInstruction(text) {
  return INSTRUCTION_VERB.test(text);
}

/** Whether `text` begins as a question or an instruction does. */
export function startsLikePrompt(text) {
  return QUESTION_WORD.test(text) || startsWithInstruction(text);
}

/** Whether `text` leaves something to answer: it ends with "?" or "=", or has a blank. */
export function asksForAnswer(text) {
  return /[?=]$|__|\b_\b/.test(text);
}

/** Whether `text` is a row of a table or figure rather than part of a sentence. */
export function isTabular(text) {
  return /\t| {3}/.test(text) || !/\p{L}/u.test(text);
}
