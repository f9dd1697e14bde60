title: Footprints That Last
tier: 1
steps:
  - read: Twelve astronauts walked on the Moon between 1969 and 1972. Their boots sank into a gray dust as fine as flour.
  - spell: How many astronauts walked on the Moon in those years?
    answer: 12
    acceptedAnswers: [twelve]
  - spell: Spell "dust".
    answer: dust
  - read: The prints are still there. The Moon has almost no air, so there is no wind to blow them away. Tiny space rocks will need a very long time to erase them.
  - spell: The prints do not blow away because the Moon has no what?
    answer: wind
    acceptedAnswers: [the wind, air]
  - read: The crews left other things too. Alan Shepard hit two golf balls, and Charlie Duke set down a photo of his family.
  - spell: Which sport did Shepard try on the Moon?
    answer: golf
  - spell: What would you leave on the Moon for someone to find?
