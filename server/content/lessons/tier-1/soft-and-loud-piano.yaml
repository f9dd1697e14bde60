title: Soft and Loud
tier: 1
steps:
  - read: Around 1700, Bartolomeo Cristofori built a new kind of keyboard in Italy. Older harpsichords plucked their strings, so a hard press sounded much like a gentle one.
  - spell: In which country did Cristofori work?
    answer: Italy
  - read: His instrument struck the strings with small hammers instead. Now a player could whisper or roar. Its name, piano, comes from the Italian word for soft.
  - spell: Spell "piano".
    answer: piano
  - spell: What does that name mean?
    answer: soft
    acceptedAnswers: [quiet]
  - read: A modern piano has 88 keys. Fifty-two are white and the rest are black. Inside, an iron frame holds more than 200 tight strings.
  - spell: Of 88 keys, 52 are white. How many are black?
    answer: 36
    acceptedAnswers: [thirty-six]
  - spell: Which piece of music would you want someone else to know?
