title: A Program Before Computers
tier: 3
steps:
  - read: In the 1830s, Charles Babbage designed the Analytical Engine, a calculator of brass gears. It would take its instructions from punched cards, an idea borrowed from looms.
  - spell: What would hold the machine's instructions?
    answer: punched cards
    acceptedAnswers: [punch cards, cards, punched card, punch card]
  - read: In 1843, Ada Lovelace published a detailed algorithm for it, a list of steps for solving a problem. It is often called the first published computer program.
  - spell: Spell "algorithm".
    answer: algorithm
  - spell: In what year did she publish it?
    answer: 1843
  - read: The engine was never finished, but she saw what it meant. If numbers could stand for other things, she wrote, such a machine might even compose music.
  - spell: Spell "compose".
    answer: compose
  - spell: Can a machine be creative? Explain your view.
