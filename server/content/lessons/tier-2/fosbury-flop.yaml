title: Jumping Backward
tier: 2
steps:
  - read: As a teenager in Oregon, Dick Fosbury was a poor high jumper. He could not master the usual method, which was to cross the bar face down.
  - spell: In which state did he grow up?
    answer: Oregon
  - read: He began going over backward, head first. Coaches doubted it and newspapers laughed, but soft new landing mats made it practical, and he kept going higher.
  - spell: Spell "backward".
    answer: backward
  - read: At the 1968 Olympics in Mexico City, he set a Games record and won gold. Four years later, 28 of the 40 jumpers used his style. Now nearly all do.
  - spell: How many of those 40 jumpers did not use his style?
    answer: 12
    acceptedAnswers: [twelve]
  - spell: What do you do differently that works well for you?
