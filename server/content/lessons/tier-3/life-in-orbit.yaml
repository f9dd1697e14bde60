title: Sixteen Sunrises a Day
tier: 3
steps:
  - read: The International Space Station was built by many countries to circle Earth about every ninety minutes. Its first crew moved aboard in the year 2000.
  - spell: Spell "International".
    answer: International
  - spell: At 90 minutes each, how many orbits fit in three hours?
    answer: 2
    acceptedAnswers: [two]
  - read: Gravity up there is nearly as strong as on the ground. Astronauts float because they are in free fall, moving sideways so fast that they keep missing the planet.
  - spell: Astronauts float because they are in what?
    answer: free fall
  - read: Their bodies must relearn how to move, and they exercise about two hours a day to protect their bones. Many say that seeing Earth from above changed them for good.
  - spell: What do they do each day to protect their bones?
    answer: exercise
    acceptedAnswers: [work out]
  - spell: How might your body feel different without weight?
