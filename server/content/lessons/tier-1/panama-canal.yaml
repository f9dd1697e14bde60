title: A Staircase for Ships
tier: 1
steps:
  - read: Before 1914, a ship going from New York to San Francisco had to sail around South America. The Panama Canal cut that trip by more than half.
  - spell: Spell "canal".
    answer: canal
  - read: The canal is not flat. Chambers called locks fill with water and lift each ship 85 feet to a lake. More chambers lower it on the far side.
  - spell: What are the chambers called?
    answer: locks
    acceptedAnswers: [lock]
  - spell: How many feet is a ship lifted?
    answer: 85
    acceptedAnswers: [eighty-five]
  - read: Thousands of workers, many from the Caribbean, died building it. Today it depends on rain to refill the lake, so in dry years fewer ships can cross.
  - spell: What refills the lake?
    answer: rain
  - spell: How should we remember the workers behind a great project?
