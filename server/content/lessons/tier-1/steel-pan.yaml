title: Music From an Oil Drum
tier: 1
steps:
  - read: On the island of Trinidad, colonial rulers restricted drumming in the 1880s. Musicians switched to bamboo, and later to biscuit tins and scrap metal.
  - spell: Spell "metal".
    answer: metal
  - read: They noticed that dents of different sizes gave different notes. By the 1940s they were hammering 55-gallon barrels, left by the oil industry, into finely tuned steel pans.
  - spell: Which industry left the barrels?
    answer: oil
    acceptedAnswers: [the oil industry]
  - spell: How many gallons did a barrel hold?
    answer: 55
    acceptedAnswers: [fifty-five]
  - read: A large note area sounds low and a small one sounds high. Today a steel band can have a hundred players, many performing from memory.
  - spell: Does a large note area sound high or low?
    answer: low
  - spell: Which everyday sound would you put in a piece of music?
