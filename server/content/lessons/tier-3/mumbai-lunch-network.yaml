title: Lunch, Delivered Without an App
tier: 3
steps:
  - read: Since about 1890, workers called dabbawalas have carried home-cooked lunches to offices in Mumbai, India. At their peak, some 5,000 of them moved 200,000 meals a day.
  - spell: If 5,000 workers share 200,000 meals equally, how many does each carry?
    answer: 40
    acceptedAnswers: [forty]
  - read: A lunch may change hands several times, traveling by bicycle, train and handcart. A short code of colors, letters and numbers on the lid shows its destination.
  - spell: What does the code on the lid show?
    answer: destination
    acceptedAnswers: [its destination, the destination, address, the address]
  - read: Mistakes are so rare that business schools study the system. It relies on teamwork and strict timing, and in the afternoon every empty container goes home again.
  - spell: Spell "container".
    answer: container
  - spell: Which meal means home to you, and why?
