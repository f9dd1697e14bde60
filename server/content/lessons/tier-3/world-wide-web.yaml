title: Vague but Exciting
tier: 3
steps:
  - read: In 1989, Tim Berners-Lee worked at CERN, a physics laboratory near Geneva. Its information was scattered across computers that could not easily share it.
  - spell: Spell "laboratory".
    answer: laboratory
  - read: "He proposed pages joined by links, an idea known as hypertext. His boss wrote three words on the plan: vague but exciting. That plan became the World Wide Web."
  - spell: What are pages joined by links known as?
    answer: hypertext
  - read: The first server wore a label warning people not to turn it off. In 1993, CERN made the technology free for anyone to use, and it spread across the planet.
  - spell: How many years after the 1989 plan was it made free?
    answer: 4
    acceptedAnswers: [four]
  - spell: What would you change about the internet?
