title: Notebooks That Still Give Off Rays
tier: 3
steps:
  - read: Marie Curie grew up in Warsaw, Poland, where the university did not admit women. She studied at a secret school, then moved to Paris.
  - spell: Spell "university".
    answer: university
  - read: "In a leaky shed, she and her husband, Pierre, processed tons of ore. They discovered two elements: radium and polonium. She named the second for her homeland."
  - spell: Which element did she name for her homeland?
    answer: polonium
  - spell: How many elements did they discover?
    answer: 2
    acceptedAnswers: [two]
  - read: She won Nobel Prizes in both physics and chemistry. The danger of her work was poorly understood, and her notebooks are still radioactive today.
  - spell: She won prizes in physics and which other science?
    answer: chemistry
  - spell: What would you go to great lengths to learn?
