title: Repairing the Sky
tier: 3
steps:
  - read: High in the stratosphere, a thin layer of ozone absorbs most of the Sun's harmful ultraviolet light.
  - spell: Which kind of harmful light does ozone absorb?
    answer: ultraviolet
    acceptedAnswers: [ultraviolet light, UV]
  - read: In 1974, Mario Molina and Sherwood Rowland warned that gases from spray cans and refrigerators could destroy it. In 1985, researchers reported a huge hole over Antarctica.
  - spell: Over which continent was the hole?
    answer: Antarctica
  - spell: How many years passed between the warning and that report?
    answer: 11
    acceptedAnswers: [eleven]
  - read: Two years later, nations signed the Montreal Protocol to phase the gases out. Every country eventually joined, and the layer is slowly recovering.
  - spell: Spell "recovering".
    answer: recovering
  - spell: What gives you hope about the future?
