import { createCell } from "@/domain/boards/grid";

// Each cell is [label, iconKey, speakText].
const BOARDS = {
  Lunch: [
    [
      ["Pizza", "pizza"],
      ["Water", "water", "I would like some water"],
      ["Apple", "apple"],
      ["Fish", "fish"],
    ],
    [
      ["More", "more"],
      ["Finished", "finished"],
      ["Too hot", "tooHot"],
      ["I like it", "love"],
    ],
    [["Ice cream", "iceCream"]],
  ],
  "How I feel": [
    [["I feel"], ["happy", "happy"], ["calm", "calm"], ["excited", "excited"], ["proud", "proud"]],
    [["a little"], ["tired", "tired"], ["worried", "worried"], ["sad", "sad"], ["angry", "angry"]],
    [
      ["very"],
      ["overwhelmed", "overwhelmed"],
      ["sick", "sick"],
      ["in pain", "pain"],
      ["I need space", "space"],
    ],
  ],
};

function createGrid(rows) {
  const cells = rows.flatMap((values, row) =>
    values.map(([label, iconKey = null, speakText = null], col) =>
      createCell({ row, col }, { label, iconKey, speakText }),
    ),
  );
  return { rows: rows.length, cols: rows[0].length, cells };
}

export async function seedBoards({ boards }, { Sam, Noor }) {
  for (const [name, rows] of Object.entries(BOARDS)) {
    await boards.copyBoard({ name, ...createGrid(rows) }, [Sam.id, Noor.id]);
  }
}
