title: A Code Made by a Teenager
tier: 1
steps:
  - read: Louis Braille lost his sight as a small child. At his school in Paris, books had huge raised letters. They were heavy, rare and slow to read.
  - spell: In which city was his school?
    answer: Paris
  - read: By age fifteen he had worked out a better code. Each letter fits in a cell with two columns of three dots, small enough for one fingertip.
  - spell: "Two columns of three: how many dots are in a full cell?"
    answer: 6
    acceptedAnswers: [six]
  - spell: Spell "code".
    answer: code
  - read: For a time the school banned it, but students kept using it in secret. France adopted braille in 1854. Today it is used for math, music and well over a hundred languages.
  - spell: Spell "music".
    answer: music
  - spell: What should designers ask the people who will use their tools?
