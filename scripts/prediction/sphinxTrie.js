/*
 * Reads a trigram model in the binary trie format of sphinxbase (src/libsphinxbase/lm/lm_trie.c).
 * The library's Python binding can score an n-gram but cannot list them, and its ARPA writer
 * fails an assertion on the en-us model.
 */
const SIGNATURE = "Trie Language Model\x03";
const LOG_BASE = 1.0001;
const QUANTIZATION_BITS = 16;
const BIN_TABLE_BYTES = 4 * 2 ** QUANTIZATION_BITS;
const UNIGRAM_BYTES = 12;

const countBits = (maxValue) => 32 - Math.clz32(maxValue);

function createPackedArray(bytes, byteOffset, entryCount, entryBits) {
  return {
    endOffset: byteOffset + Math.ceil(((entryCount + 1) * entryBits) / 8) + 8,
    readField(index, fieldBitOffset, fieldBits) {
      const bitOffset = index * entryBits + fieldBitOffset;
      const value = bytes.readUInt32LE(byteOffset + (bitOffset >>> 3)) >>> (bitOffset & 7);
      return value & (2 ** fieldBits - 1);
    },
  };
}

/**
 * Calls `visitNgram(context, word, probability, backoffWeight)` for each n-gram of the model.
 * `context` holds zero to two words in reading order; a trigram has no `backoffWeight`.
 * @param {Buffer} bytes
 */
export function visitSphinxNgrams(bytes, visitNgram) {
  if (bytes.toString("latin1", 0, SIGNATURE.length) !== SIGNATURE) {
    throw new Error(`Expected a model that starts with ${JSON.stringify(SIGNATURE)}`);
  }
  const [wordCount, bigramCount, trigramCount] = [0, 4, 8].map((offset) =>
    bytes.readUInt32LE(SIGNATURE.length + offset),
  );
  const binsOffset = SIGNATURE.length + 16;
  const unigramsOffset = binsOffset + 3 * BIN_TABLE_BYTES;
  const wordBits = countBits(wordCount);
  const pointerBits = countBits(trigramCount);
  const pointerBitOffset = wordBits + 2 * QUANTIZATION_BITS;
  const bigrams = createPackedArray(
    bytes,
    unigramsOffset + (wordCount + 1) * UNIGRAM_BYTES,
    bigramCount,
    pointerBitOffset + pointerBits,
  );
  const trigramBits = wordBits + QUANTIZATION_BITS;
  const trigrams = createPackedArray(bytes, bigrams.endOffset, trigramCount, trigramBits);
  const words = bytes.toString("utf8", trigrams.endOffset + 4).split("\0", wordCount);

  const readProbability = (offset) => LOG_BASE ** bytes.readFloatLE(offset);
  const readBinned = (tableIndex, array, index, fieldBitOffset) => {
    const bin = array.readField(index, fieldBitOffset, QUANTIZATION_BITS);
    return readProbability(binsOffset + tableIndex * BIN_TABLE_BYTES + 4 * bin);
  };

  // The trie is reversed: a word points to the words that precede it.
  function visitBigram(index, word) {
    const previousWord = words[bigrams.readField(index, 0, wordBits)];
    const probability = readBinned(0, bigrams, index, wordBits + QUANTIZATION_BITS);
    visitNgram([previousWord], word, probability, readBinned(1, bigrams, index, wordBits));

    const startIndex = bigrams.readField(index, pointerBitOffset, pointerBits);
    const endIndex = bigrams.readField(index + 1, pointerBitOffset, pointerBits);
    for (let trigramIndex = startIndex; trigramIndex < endIndex; trigramIndex += 1) {
      const context = [words[trigrams.readField(trigramIndex, 0, wordBits)], previousWord];
      visitNgram(context, word, readBinned(2, trigrams, trigramIndex, wordBits));
    }
  }

  words.forEach((word, wordId) => {
    const offset = unigramsOffset + wordId * UNIGRAM_BYTES;
    visitNgram([], word, readProbability(offset), readProbability(offset + 4));
    const endIndex = bytes.readUInt32LE(offset + UNIGRAM_BYTES + 8);
    for (let index = bytes.readUInt32LE(offset + 8); index < endIndex; index += 1) {
      visitBigram(index, word);
    }
  });
}
