title: Twelve Seconds in the Air
tier: 1
steps:
  - read: Wilbur and Orville Wright ran a bicycle shop in Ohio. They watched birds tilt their wings to turn, and decided that the hardest part of flying was control.
  - spell: In which state was their shop?
    answer: Ohio
  - read: When their gliders disappointed them, they built a small wind tunnel and tested about 200 wing shapes.
  - spell: Spell "wing".
    answer: wing
  - read: On December 17, 1903, Orville lay on the lower wing, rose from the sand near Kitty Hawk and flew for twelve seconds. He covered 120 feet, less than the length of a jumbo jet.
  - spell: How many seconds did that flight last?
    answer: 12
    acceptedAnswers: [twelve]
  - spell: What have you learned from something that did not work at first?
