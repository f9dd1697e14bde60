title: An Ordinary Day in Pompeii
tier: 2
steps:
  - read: In the year 79, a volcano named Vesuvius erupted in Italy. It buried the Roman town of Pompeii under ash and stone.
  - spell: In what year did it erupt?
    answer: 79
    acceptedAnswers: [seventy-nine]
  - spell: Spell "volcano".
    answer: volcano
  - read: The ash preserved everyday life. Diggers have found snack bars, a floor picture warning of a dog, and an oven still holding loaves of bread.
  - spell: What food was still in the oven?
    answer: bread
    acceptedAnswers: [loaves, loaves of bread]
  - read: The walls carry thousands of scribbled messages, called graffiti. People wrote election slogans, jokes, insults and love notes, much as they do online today.
  - spell: What are the scribbled wall messages called?
    answer: graffiti
  - spell: What would your room tell a historian about you?
