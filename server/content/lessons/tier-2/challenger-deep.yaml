title: Seven Miles Down
tier: 2
steps:
  - read: The deepest known spot in the ocean lies in the Mariana Trench, almost seven miles down. Mount Everest would fit inside with over a mile of water above it.
  - spell: Spell "trench".
    answer: trench
  - read: No sunlight reaches the bottom, and the pressure is about a thousand times that at the surface. Even so, pale, shrimplike animals live there.
  - spell: What is about a thousand times greater at the bottom?
    answer: pressure
    acceptedAnswers: [the pressure]
  - read: In 1960, Jacques Piccard and Don Walsh sank for nearly five hours to reach it. A window cracked on the way. They stayed twenty minutes, and no other person went down there until 2012.
  - spell: How many minutes did they stay?
    answer: 20
    acceptedAnswers: [twenty]
  - spell: Which deserves more exploring, the deep sea or space? Why?
