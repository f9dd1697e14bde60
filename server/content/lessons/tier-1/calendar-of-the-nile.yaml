title: The River That Set the Calendar
tier: 1
steps:
  - read: Egypt gets very little rain, yet it fed one of the great civilizations of the ancient world. Almost everything depended on the Nile.
  - spell: Which river did Egypt depend on?
    answer: Nile
    acceptedAnswers: [the Nile]
  - read: Each summer, rain in the mountains of Ethiopia made the river flood. When the water drew back, it left rich black mud for growing wheat and barley.
  - spell: Spell "flood".
    answer: flood
  - spell: What did the water leave on the fields?
    answer: mud
    acceptedAnswers: [black mud, silt]
  - read: "Egyptians split the year into three seasons: flooding, growing and harvest. Each season had four months."
  - spell: Three seasons of four months make how many months?
    answer: 12
    acceptedAnswers: [twelve]
  - spell: If you named the seasons of your own year, what would they be?
