title: The Table With Gaps
tier: 3
steps:
  - read: In 1869, the Russian chemist Dmitri Mendeleev arranged the 63 known elements by weight and behavior. A repeating pattern appeared. We call his chart the periodic table.
  - spell: What is his chart called?
    answer: periodic table
    acceptedAnswers: [the periodic table]
  - read: "Where nothing fit, he left a gap and made a prediction about the missing element. Six years later, a French chemist found one of them: gallium, a metal that melts in a warm hand."
  - spell: Spell "prediction".
    answer: prediction
  - spell: Which metal filled one of the gaps?
    answer: gallium
  - read: By 2016 the table held 118 elements. Number 101 is named mendelevium in his honor.
  - spell: "From 63 to 118: how many elements were added?"
    answer: 55
    acceptedAnswers: [fifty-five]
  - spell: Why can it be useful to admit what you do not know?
