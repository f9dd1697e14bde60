title: Sixteen Archers on a Lawn
tier: 3
steps:
  - read: Ludwig Guttmann, a Jewish doctor who fled Nazi Germany, ran a spinal injury unit in England. Little was expected of paralyzed patients then. He expected a great deal.
  - spell: Spell "patients".
    answer: patients
  - read: On the opening day of the 1948 London Olympics, he held an archery contest at the hospital. Sixteen veterans competed from their wheelchairs.
  - spell: What was the sport?
    answer: archery
  - spell: How many veterans competed?
    answer: 16
    acceptedAnswers: [sixteen]
  - read: The yearly contest grew into the Paralympics, first held in Rome in 1960. Today more than 4,000 athletes take part in the summer games.
  - spell: What did the contest grow into?
    answer: Paralympics
    acceptedAnswers: [the Paralympics, Paralympic Games]
  - spell: How do other people's expectations affect you?
