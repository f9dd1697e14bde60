title: What Saturn Wears
tier: 1
steps:
  - read: When Galileo aimed his telescope at Saturn in 1610, he saw a lump on each side. He never learned that they were rings.
  - spell: Spell "rings".
    answer: rings
  - read: The rings look solid, but they are countless pieces of ice, from specks to chunks as big as a house. In many places the layer is only about thirty feet thick.
  - spell: What are the rings mostly made of?
    answer: ice
  - read: The Cassini spacecraft circled Saturn from 2004 to 2017. Then it was steered into the planet, so that it could never contaminate a moon that might hold life.
  - spell: From 2004 to 2017 is how many years?
    answer: 13
    acceptedAnswers: [thirteen]
  - spell: How would finding life on another world change us?
