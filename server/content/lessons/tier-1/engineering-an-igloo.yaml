title: Warmth Made of Snow
tier: 1
steps:
  - read: Inuit hunters in the Arctic perfected a shelter that can be built with one knife. They cut blocks of firm snow and set them in a rising spiral to form a dome.
  - spell: What shape do the blocks form?
    answer: dome
    acceptedAnswers: [a dome]
  - read: Snow is full of trapped air, so it holds heat well. Cold air sinks into the low entrance, while people sleep on a raised shelf.
  - spell: What is trapped in snow that helps it hold heat?
    answer: air
  - spell: Spell "shelf".
    answer: shelf
  - read: Body heat and a small lamp can make it forty degrees warmer inside than out. Inuit live in modern houses today, but elders still teach the skill.
  - spell: It is 5 degrees outside and 40 warmer inside. How many degrees is it inside?
    answer: 45
    acceptedAnswers: [forty-five]
  - spell: What knowledge would you want to pass on?
