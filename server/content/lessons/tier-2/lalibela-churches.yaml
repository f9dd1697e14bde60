title: Buildings Carved Downward
tier: 2
steps:
  - read: Most buildings rise from the ground. In Lalibela, a mountain town in Ethiopia, eleven churches were cut down into it about 800 years ago.
  - spell: In which country is Lalibela?
    answer: Ethiopia
  - spell: How many churches were cut there?
    answer: 11
    acceptedAnswers: [eleven]
  - read: Workers dug a deep trench around a block of volcanic rock. Then they hollowed the block with a hammer and chisel, shaping doors, windows and pillars. No cut could be undone.
  - spell: Spell "chisel".
    answer: chisel
  - read: The best known is shaped like a cross, with its roof level with the ground. Tunnels link many of the churches, and pilgrims in white still fill them.
  - spell: What shape is the best-known church?
    answer: cross
    acceptedAnswers: [a cross]
  - spell: What could be improved by taking something away?
