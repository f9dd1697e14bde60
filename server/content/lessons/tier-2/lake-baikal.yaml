title: The Deepest Lake
tier: 2
steps:
  - read: Lake Baikal, in Siberia, is about a mile deep. It holds roughly one fifth of the unfrozen fresh water on Earth's surface.
  - spell: In which region is the lake?
    answer: Siberia
  - read: It fills a crack where the continent is slowly pulling apart. At around 25 million years old, it has had time to develop species found nowhere else, including a freshwater seal.
  - spell: Around how many million years old is it?
    answer: 25
    acceptedAnswers: [twenty-five]
  - spell: Spell "species".
    answer: species
  - read: In winter the ice grows thick enough to carry trucks. It can be so clear that travelers see stones and frozen bubbles far below their feet.
  - spell: Which vehicles can the ice carry?
    answer: trucks
    acceptedAnswers: [truck, lorries]
  - spell: Should a lake have rights of its own? Why or why not?
