title: Finding a City With Lasers
tier: 3
steps:
  - read: Angkor Wat, in Cambodia, was built in the 1100s and is among the largest religious monuments on Earth. Its five central towers represent a sacred mountain.
  - spell: In which country is Angkor Wat?
    answer: Cambodia
  - spell: How many central towers does it have?
    answer: 5
    acceptedAnswers: [five]
  - read: The wooden homes around it decayed long ago, and forest covered the ground. In 2012, researchers flew over in a helicopter, firing laser pulses between the leaves.
  - spell: What did the researchers fly in?
    answer: helicopter
    acceptedAnswers: [a helicopter]
  - read: The scans showed streets, ponds and canals in neat grids. With its giant reservoirs, Angkor was one of the most extensive cities of its age.
  - spell: Spell "reservoirs".
    answer: reservoirs
  - spell: What have you understood better by looking at it in a new way?
