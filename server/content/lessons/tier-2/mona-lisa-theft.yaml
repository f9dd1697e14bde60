title: The Theft That Made Her Famous
tier: 2
steps:
  - read: Leonardo da Vinci began the Mona Lisa around 1503. He built up layers of paint so thin that the smile seems to have no edges.
  - spell: Spell "smile".
    answer: smile
  - read: In 1911, a workman carried it out of the Louvre museum in Paris. Nobody noticed until the next day. Then crowds lined up just to see the empty wall.
  - spell: From which museum was it taken?
    answer: Louvre
    acceptedAnswers: [the Louvre]
  - read: It turned up in 1913, when the thief tried to sell it in Florence. By then newspapers had made it the best-known painting in the world.
  - spell: It vanished in 1911. How many years later was it found?
    answer: 2
    acceptedAnswers: [two]
  - spell: Is the most famous work usually the best? Why or why not?
