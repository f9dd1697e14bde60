title: The Painted Cave
tier: 1
steps:
  - read: In 1940, four teenagers in France squeezed down a hole in the woods. Their lamp lit up a cave covered in horses, deer and bulls.
  - spell: How many teenagers went down the hole?
    answer: 4
    acceptedAnswers: [four]
  - spell: Spell "cave".
    answer: cave
  - read: The paintings at Lascaux are about 17,000 years old. The artists ground minerals into red, yellow and black, and worked by lamps that burned animal fat.
  - spell: What did the artists' lamps burn?
    answer: fat
    acceptedAnswers: [animal fat]
  - read: Crowds came, and their breath began to harm the art. The cave closed to the public in 1963. Visitors now tour a careful copy nearby.
  - spell: What do visitors tour today?
    answer: copy
    acceptedAnswers: [a copy, replica]
  - spell: Why do you think people painted so deep in the dark?
