import fs from "node:fs";
import path from "node:path";

/** Reads the words of word-lists/<name>.txt, in which "#" starts a comment. */
export function readWordList(name) {
  const text = fs.readFileSync(path.join(__dirname, "word-lists", `${name}.txt`), "utf8");
  return text.replace(/#.*/g, "").match(/\S+/g);
}
