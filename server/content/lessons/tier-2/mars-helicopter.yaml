title: First Flight on Another World
tier: 2
steps:
  - read: The air on Mars is about one percent as dense as ours, so a rotor has very little to push against. Engineers built a four-pound helicopter, Ingenuity, to try anyway.
  - spell: Spell "rotor".
    answer: rotor
  - read: Radio signals take minutes to reach Mars, so no pilot could steer it. In April 2021 it rose by itself. It carried a scrap of fabric from the Wright brothers' first airplane.
  - spell: It carried a scrap of what from the first airplane?
    answer: fabric
    acceptedAnswers: [cloth, material]
  - read: The plan called for up to five flights. It made 72, scouting the way for a rover, before a blade broke in 2024.
  - spell: How many flights did it make?
    answer: 72
    acceptedAnswers: [seventy-two]
  - spell: When have you gone further than people expected?
