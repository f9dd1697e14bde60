title: The City on a Lake
tier: 3
steps:
  - read: The Aztec capital, Tenochtitlan, was founded around 1325 on an island in a lake. Wide causeways linked it to the shore, and an aqueduct brought spring water.
  - spell: Around what year was it founded?
    answer: 1325
  - spell: What brought spring water to the city?
    answer: aqueduct
    acceptedAnswers: [an aqueduct]
  - read: Farmers piled up mud to make fertile plots called chinampas, which gave several harvests a year. Spanish soldiers who saw the city in 1519 wondered if they were dreaming.
  - spell: Spell "chinampas".
    answer: chinampas
  - read: They conquered it two years later, and the lake was gradually drained. Mexico City now stands on the soft lake bed, and parts of it sink every year.
  - spell: Which city stands there now?
    answer: Mexico City
  - spell: What would be at the heart of a city that you designed?
