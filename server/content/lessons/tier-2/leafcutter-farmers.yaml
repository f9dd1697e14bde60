title: The First Farmers Had Six Legs
tier: 2
steps:
  - read: In the forests of Central and South America, lines of ants carry pieces of leaf like green sails. The leaves are not their main food.
  - spell: Spell "leaves".
    answer: leaves
  - read: Underground, they chew the leaves into compost to grow a fungus, and that feeds the colony. They weed the crop and protect it with helpful bacteria.
  - spell: What crop do the ants grow?
    answer: fungus
    acceptedAnswers: [a fungus, fungi, mushrooms]
  - read: Ants have been farming for more than fifty million years. Humans began about twelve thousand years ago. A nest may hold millions of workers, and no one gives orders.
  - spell: Ants have farmed for more than how many million years?
    answer: 50
    acceptedAnswers: [fifty]
  - spell: Could people work well with nobody in charge? Explain.
