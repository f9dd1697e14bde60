title: Drawing With Scissors
tier: 3
steps:
  - read: In 1941, at the age of 71, the French painter Henri Matisse had major surgery. Afterward he worked mostly from his bed or a wheelchair.
  - spell: How old was he at the time of the surgery?
    answer: 71
    acceptedAnswers: [seventy-one]
  - read: He found a new technique. He cut shapes from painted paper, and assistants pinned them to the wall, shifting each one as he directed until it was right.
  - spell: Spell "technique".
    answer: technique
  - spell: Who pinned the shapes to the wall?
    answer: assistants
    acceptedAnswers: [his assistants, assistant]
  - read: After a trip to watch divers proved too hot, he made a swimming pool of blue paper around his dining room. He called these years a second life, and the cutouts are among his most loved works.
  - spell: What did he create around his dining room?
    answer: swimming pool
    acceptedAnswers: [a swimming pool, pool, a pool]
  - spell: What would you create if you could direct a team of helpers?
