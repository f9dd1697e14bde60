title: The Woman Who Mapped the Seafloor
tier: 3
steps:
  - read: In the 1950s, the geologist Marie Tharp was not allowed on research ships because she was a woman. She stayed in New York and plotted the depth readings by hand.
  - spell: What kind of scientist was Tharp?
    answer: geologist
    acceptedAnswers: [a geologist]
  - read: Comparing six crossings of the Atlantic, she found the same deep notch in each. It was a rift valley, where the seafloor pulls apart. A colleague dismissed it as girl talk.
  - spell: How many crossings did she compare?
    answer: 6
    acceptedAnswers: [six]
  - spell: What did the notch turn out to be?
    answer: rift valley
    acceptedAnswers: [a rift valley, rift, a rift]
  - read: Then a map of earthquakes lined up with her valley exactly. Her work helped convince scientists that the continents move.
  - spell: Spell "continents".
    answer: continents
  - spell: What is the best way to respond when you are right but not believed?
