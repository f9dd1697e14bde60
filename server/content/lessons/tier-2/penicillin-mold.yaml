title: The Mold That Saved Millions
tier: 2
steps:
  - read: In 1928, Alexander Fleming came back from vacation to his London lab. Mold had grown in one dish, and the bacteria around it had died.
  - spell: What had died around the mold?
    answer: bacteria
    acceptedAnswers: [germs, the bacteria]
  - read: He named the mold's chemical penicillin but could not make much. In 1940, a team at Oxford tested it on eight infected mice. Only the four that were treated lived.
  - spell: In which city did that team work?
    answer: Oxford
  - spell: How many of the eight mice lived?
    answer: 4
    acceptedAnswers: [four]
  - read: The hunt began for a mold that would make more medicine. The winner was found on a cantaloupe from a market in Illinois.
  - spell: Spell "medicine".
    answer: medicine
  - spell: How much of discovery is luck, and how much is noticing?
