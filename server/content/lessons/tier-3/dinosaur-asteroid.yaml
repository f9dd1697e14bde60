title: The Clue in the Clay
tier: 3
steps:
  - read: In Italy, the geologist Walter Alvarez studied a thin layer of clay laid down when the great dinosaurs vanished. It was rich in iridium, a metal rare in Earth's crust but common in space rocks.
  - spell: Which metal was the clue?
    answer: iridium
  - read: In 1980, his team proposed that an asteroid had struck, darkening the sky and causing a mass extinction. Many experts scoffed. The layer is now dated to 66 million years ago.
  - spell: Spell "extinction".
    answer: extinction
  - spell: About how many million years ago did it strike?
    answer: 66
    acceptedAnswers: [sixty-six]
  - read: Then a buried crater more than 100 miles wide was identified in Mexico. One branch of the dinosaurs survived the disaster. We call them birds.
  - spell: Spell "disaster".
    answer: disaster
  - spell: What might Earth be like if the asteroid had missed?
