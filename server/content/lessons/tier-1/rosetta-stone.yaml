title: The Stone That Unlocked a Language
tier: 1
steps:
  - read: For about 1,400 years, nobody could read Egyptian hieroglyphs. Then, in 1799, French soldiers repairing a fort found a broken slab covered in writing.
  - spell: What were the soldiers repairing?
    answer: fort
    acceptedAnswers: [a fort]
  - read: The Rosetta Stone carries one message in three scripts. One of them is Greek, which scholars could still read.
  - spell: How many scripts are on the stone?
    answer: 3
    acceptedAnswers: [three]
  - spell: Which one could scholars already read?
    answer: Greek
  - read: Royal names were the clue, because each was drawn inside an oval. In 1822, Jean-François Champollion showed that many of the signs stand for sounds. The words had been there all along.
  - spell: Spell "clue".
    answer: clue
  - spell: What helps when someone is trying to understand you?
