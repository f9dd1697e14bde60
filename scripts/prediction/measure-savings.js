import fs from "node:fs";
import path from "node:path";

import { createPredictor } from "@/domain/prediction/predictor";
import { decodeText } from "@/services/worksheets/decodeText";

import { runScript } from "../lib/script";
import { measureSavings, parseMessages } from "./keystrokes";
import { readTable } from "./tableFile";

runScript(async () => {
  const [fileName] = process.argv.slice(2);
  if (!fileName) throw new Error("Usage: npm run bench:prediction -- FILE (one message a line)");
  // npm runs a script in the package root, and names the caller's directory in INIT_CWD.
  const bytes = fs.readFileSync(path.resolve(process.env.INIT_CWD ?? ".", fileName));
  const messages = parseMessages(decodeText(bytes));
  if (messages.length === 0) throw new Error(`${fileName} contains no message`);

  const result = measureSavings(createPredictor(readTable()), messages);
  console.log(`messages: ${messages.length}`);
  console.log(`keystrokes without prediction: ${result.characterCount}`);
  console.log(`keystrokes with prediction: ${result.keystrokeCount}`);
  console.log(`keystroke savings: ${result.savingsPercent.toFixed(1)}%`);
});
